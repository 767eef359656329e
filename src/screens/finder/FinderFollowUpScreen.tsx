import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import SubmitFooter from '../../components/calculator/SubmitFooter';
import QuestionList from '../../components/finder/QuestionList';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import PeriodBadge from '../../components/schemes/PeriodBadge';
import { getFollowUpQuestions } from '../../engine/finder';
import { getSchemeName, getSchemeText } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getScheme } from '../../rules';
import { useIsSchemeAvailable } from '../../store';
import { useFinder, usePlannedQuestions } from '../../store/finderContext';
import UnavailableScreen from '../schemes/UnavailableScreen';

/** The questions that one scheme still needs for an amount. */
export default function FinderFollowUpScreen({ navigation, route }: ScreenProps<'FinderFollowUp'>) {
  const { t } = useTranslation();
  const scheme = getScheme(route.params.schemeId);
  const isAvailable = useIsSchemeAvailable(scheme);
  const form = useFinder((state) => state.form);
  const plan = usePlannedQuestions();
  const questions = getFollowUpQuestions(plan, scheme, route.params.pendingKeys);

  if (!isAvailable) return <UnavailableScreen scheme={scheme} />;

  const showMatches = () => {
    Keyboard.dismiss();
    navigation.popTo('FinderMatches');
  };

  return (
    <Screen
      header={<Header />}
      footer={
        <SubmitFooter
          form={form}
          inputKeys={questions.map(({ input }) => input.key)}
          title={t('finder.seeSchemes')}
          onSubmit={showMatches}
        />
      }
    >
      <PageTitle title={getSchemeName(t, scheme)} subtitle={getSchemeText(t, scheme, 'summary')} />
      <PeriodBadge scheme={scheme} />
      <QuestionList form={form} questions={questions} />
    </Screen>
  );
}
