import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SAVED_ESTIMATES, useSavedEstimates, type WriteOutcome } from '../../store';
import {
  countGraphemes,
  limitLabelInput,
  MAX_LABEL_LENGTH,
  normalizeLabel,
} from '../../text/label';
import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ErrorText from '../ui/ErrorText';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';
import { getRecentLabels } from './getRecentLabels';

interface LabelSheetProps {
  /** The heading of the sheet. */
  title: string;
  /** The title of the main button. */
  actionTitle: string;
  /** Defaults to an empty field. */
  initialLabel?: string;
  /** Refuses a blank label. */
  isLabelRequired?: boolean;
  /** Returns what the user should know before submitting `label`, if anything. */
  getWarning?: (label: string) => string | null;
  /** Writes under `label`. The sheet closes on success, and otherwise shows the failure. */
  onSubmit: (label: string | null) => Promise<WriteOutcome>;
  /** Called on a dismissal, and after a successful write. */
  onClose: () => void;
}

/** Asks for the label of one or more saved estimates. */
export default function LabelSheet({
  title,
  actionTitle,
  initialLabel = '',
  isLabelRequired = false,
  getWarning,
  onSubmit,
  onClose,
}: LabelSheetProps) {
  const { t } = useTranslation();
  const recentLabels = getRecentLabels(useSavedEstimates((state) => state.estimates));
  const [text, setText] = useState(initialLabel);
  const [outcome, setOutcome] = useState<WriteOutcome | 'pending' | null>(null);
  // A second tap can arrive before the button re-renders as disabled, or while the sheet closes.
  const hasSubmittedRef = useRef(false);
  const newLabel = normalizeLabel(text);
  const isLabelMissing = isLabelRequired && newLabel === null;
  const warning = newLabel !== null && getWarning?.(newLabel);
  const fieldLabel = isLabelRequired ? t('saved.labelField') : t('result.labelField');

  const submitLabel = async () => {
    if (hasSubmittedRef.current || isLabelMissing) return;
    hasSubmittedRef.current = true;
    setOutcome('pending');
    const newOutcome = await onSubmit(newLabel);
    if (newOutcome === 'written') {
      onClose();
    } else {
      hasSubmittedRef.current = false;
      setOutcome(newOutcome);
    }
  };

  const counter = (
    <AppText variant="caption" color="textSecondary" maxScale={1} style={styles.counter}>
      {`${countGraphemes(text)}/${MAX_LABEL_LENGTH}`}
    </AppText>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="bodyBold">{fieldLabel}</AppText>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={(newText) => setText(limitLabelInput(newText))}
        onSubmitEditing={submitLabel}
        returnKeyType="done"
        trailing={counter}
      />
      {isLabelMissing && <ErrorText text={t('saved.labelMissing')} />}
      {warning && <ErrorText text={warning} />}
      <AppText variant="caption" color="textSecondary">
        {t('result.labelHelp')}
      </AppText>
      {recentLabels.length > 0 && (
        <View style={styles.recentLabels}>
          {recentLabels.map((label) => (
            <Chip
              key={label}
              icon="person-outline"
              title={label}
              label={t('result.useLabel', { label })}
              onPress={() => setText(label)}
            />
          ))}
        </View>
      )}
      {outcome === 'limitReached' && (
        <ErrorText text={t('result.limitReached', { limit: MAX_SAVED_ESTIMATES })} />
      )}
      {outcome === 'writeFailed' && <ErrorText text={t('result.writeFailed')} />}
      <Button
        title={actionTitle}
        disabled={outcome === 'pending' || isLabelMissing}
        onPress={submitLabel}
      />
      <Button variant="secondary" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  recentLabels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
