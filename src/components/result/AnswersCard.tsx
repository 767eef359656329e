import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AnswerText } from '../../store';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DividedList from '../ui/DividedList';

/** The answers that an estimate rests on. */
export default function AnswersCard({ answers }: { answers: AnswerText[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('result.answers')}>
      <DividedList>
        {answers.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyBold">{value}</AppText>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}
