import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import AppFrame from './components/layout/AppFrame';
import ErrorBoundary from './components/layout/ErrorBoundary';
import LanguageProvider from './components/layout/LanguageProvider';
import { ICON_FONT_SOURCES } from './components/ui/Icon';
import { LANGUAGES } from './i18n/languages';
import AppNavigator from './navigation/AppNavigator';
import CrashScreen from './screens/launch/CrashScreen';
import StorageErrorScreen from './screens/launch/StorageErrorScreen';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { createStores, hydrateStores, StoresContext, usePreferences } from './store';

void SplashScreen.preventAutoHideAsync();

// Every language's fonts load, because a label or the language picker can show any script.
const FONT_SOURCES = LANGUAGES.reduce(
  (sources, language) => ({ ...sources, ...language.fontSources }),
  ICON_FONT_SOURCES,
);

/** Keeps the splash screen until the fonts and the preferences are ready. */
function LaunchGate() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = usePreferences((state) => state.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LanguageProvider>
      <AppFrame>
        <ErrorBoundary fallback={CrashScreen}>
          {status === 'unreadable' ? <StorageErrorScreen /> : <AppNavigator />}
        </ErrorBoundary>
      </AppFrame>
    </LanguageProvider>
  );
}

export default function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    hydrateStores(stores);
    void stores.rulesFlags.getState().refreshFlags();
  }, [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <LaunchGate />
      </StoresContext>
    </ServicesContext>
  );
}
