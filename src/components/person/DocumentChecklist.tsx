import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useChecklists } from '../../store';
import { pressedStyles, spacing } from '../../theme';
import SectionHeading from '../layout/SectionHeading';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import CheckboxIcon from '../ui/CheckboxIcon';
import DividedList from '../ui/DividedList';
import { listRowStyle } from '../ui/ListRow';
import { showToast } from '../ui/ToastHost';
import type { ChecklistDocument } from './summarizePerson';

interface DocumentChecklistProps {
  /** The key that the ticks are stored under. */
  personKey: string;
  /** In display order. */
  documents: ChecklistDocument[];
}

/** A tick shows only after its write has finished. */
export default function DocumentChecklist({ personKey, documents }: DocumentChecklistProps) {
  const { t } = useTranslation();
  const setTicked = useChecklists((state) => state.setTicked);
  const tickedCount = documents.filter(({ isTicked }) => isTicked).length;
  const isComplete = tickedCount === documents.length;
  const hasSeveralSchemes = new Set(documents.flatMap(({ schemeNames }) => schemeNames)).size > 1;

  const toggleDocument = async ({ id, isTicked }: ChecklistDocument) => {
    const outcome = await setTicked(personKey, id, !isTicked);
    if (outcome !== 'written') showToast({ text: t('saved.tickFailed') });
  };

  return (
    <>
      <SectionHeading title={t('saved.documents')} />
      <Card variant="list">
        <View style={styles.progress}>
          <Badge
            tone={isComplete ? 'positive' : 'info'}
            icon={isComplete ? 'checkmark-circle' : 'document-text-outline'}
            text={t('saved.readyCount', { tickedCount, documentCount: documents.length })}
          />
        </View>
        <DividedList>
          {documents.map((document) => (
            <Pressable
              key={document.id}
              role="checkbox"
              aria-checked={document.isTicked}
              onPress={() => toggleDocument(document)}
              style={({ pressed }) => [listRowStyle, pressed && pressedStyles.flat]}
            >
              <CheckboxIcon isChecked={document.isTicked} />
              <View style={styles.text}>
                <AppText variant="bodyBold">{document.text}</AppText>
                {hasSeveralSchemes && (
                  <AppText variant="caption" color="textSecondary">
                    {document.schemeNames.join(' · ')}
                  </AppText>
                )}
              </View>
            </Pressable>
          ))}
        </DividedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
