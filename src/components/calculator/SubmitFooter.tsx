import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { CalculatorForm } from '../../store/calculatorForm';
import { MIN_TOUCH_SIZE, pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

/** The footer stays on screen with the keyboard, so it must leave room for a field. */
const MAX_FONT_SCALE = 1.3;

interface SubmitFooterProps {
  form: CalculatorForm;
  /** The inputs that must be valid. Defaults to all of the form's. */
  inputKeys?: string[];
  title: string;
  onSubmit: () => void;
}

/** The submit button. While it is disabled, a line above it says why and leads to the field. */
export default function SubmitFooter({ form, inputKeys, title, onSubmit }: SubmitFooterProps) {
  const { t } = useTranslation();
  const errors = useStore(form, (state) => state.errors);
  const errorEntries = (inputKeys ?? Object.keys(errors)).flatMap((key) =>
    errors[key] ? [[key, errors[key]] as const] : [],
  );
  const invalidEntries = errorEntries.filter(([, error]) => error.code !== 'required');
  const [firstKey] = invalidEntries[0] ?? errorEntries[0] ?? [];
  const reason =
    invalidEntries.length > 0
      ? t('calculator.invalidCount', { count: invalidEntries.length })
      : t('calculator.missingCount', { count: errorEntries.length });

  if (firstKey === undefined) return <Button title={title} onPress={onSubmit} />;
  return (
    <>
      <Pressable
        role="button"
        aria-label={reason}
        onPress={() => form.getState().revealField(firstKey)}
        style={({ pressed }) => [styles.reason, pressed && pressedStyles.flat]}
      >
        <Icon name="information-circle-outline" size={18} color="textSecondary" />
        <AppText variant="captionBold" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {reason}
        </AppText>
      </Pressable>
      <Button disabled title={title} accessibilityHint={reason} onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins take back the footer's own spacing, which the touch target includes.
  reason: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
