import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import CalculatorScreen from '../screens/estimate/CalculatorScreen';
import ResultScreen from '../screens/estimate/ResultScreen';
import FinderFollowUpScreen from '../screens/finder/FinderFollowUpScreen';
import FinderMatchesScreen from '../screens/finder/FinderMatchesScreen';
import FinderScreen from '../screens/finder/FinderScreen';
import FinderTopicScreen from '../screens/finder/FinderTopicScreen';
import ChooseStateScreen from '../screens/onboarding/ChooseStateScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import PersonScreen from '../screens/saved/PersonScreen';
import SavedEstimateScreen from '../screens/saved/SavedEstimateScreen';
import SavedEstimatesScreen from '../screens/saved/SavedEstimatesScreen';
import CategoryScreen from '../screens/schemes/CategoryScreen';
import HomeScreen from '../screens/schemes/HomeScreen';
import HowToApplyScreen from '../screens/schemes/HowToApplyScreen';
import SchemeDetailScreen from '../screens/schemes/SchemeDetailScreen';
import SourcesScreen from '../screens/schemes/SourcesScreen';
import DisclaimerScreen from '../screens/settings/DisclaimerScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { usePreferences } from '../store';
import { FinderProvider } from '../store/finderContext';
import { colors } from '../theme';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.canvas },
};

export default function AppNavigator() {
  const isOnboarded = usePreferences((state) => state.disclaimerAcceptedAt !== null);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        layout={({ children }) => <FinderProvider>{children}</FinderProvider>}
        screenOptions={{ headerShown: false, animation }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Category" component={CategoryScreen} />
            <Stack.Screen name="SchemeDetail" component={SchemeDetailScreen} />
            <Stack.Screen name="HowToApply" component={HowToApplyScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Finder" component={FinderScreen} />
            <Stack.Screen
              name="FinderTopic"
              component={FinderTopicScreen}
              getId={({ params }) => params.topicId}
            />
            <Stack.Screen name="FinderMatches" component={FinderMatchesScreen} />
            <Stack.Screen name="FinderFollowUp" component={FinderFollowUpScreen} />
            <Stack.Screen name="SavedEstimates" component={SavedEstimatesScreen} />
            <Stack.Screen name="SavedEstimate" component={SavedEstimateScreen} />
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ChooseState" component={ChooseStateScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
