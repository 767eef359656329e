import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CalculatorForm, CalculatorFormState } from '../../store/calculatorForm';
import { MIN_TOUCH_SIZE, pressedStyles, spacing } from '../../theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

/** The footer stays on screen with the keyboard, so it must leave room for a field. */
const MAX_FONT_SCALE = 1.3;

interface SubmitFooterProps {
  /** The form whose errors disable the button. */
  form: CalculatorForm;
  /** The inputs that must be valid. Defaults to all of the form's. */
  inputKeys?: string[];
  /** The title of the button. */
  title: string;
  /** Called only while `inputKeys` have no error. */
  onSubmit: () => void;
}

function summarizeErrors({ errors }: CalculatorFormState, inputKeys = Object.keys(errors)) {
  const errorKeys = inputKeys.filter((key) => errors[key]);
  const invalidKeys = errorKeys.filter((key) => errors[key]?.code !== 'required');
  return {
    firstKey: invalidKeys[0] ?? errorKeys[0],
    invalidCount: invalidKeys.length,
    errorCount: errorKeys.length,
  };
}

/** The submit button. While it is disabled, a line above it says why and leads to the field. */
export default function SubmitFooter({ form, inputKeys, title, onSubmit }: SubmitFooterProps) {
  const { t } = useTranslation();
  const { firstKey, invalidCount, errorCount } = useStore(
    form,
    useShallow((state) => summarizeErrors(state, inputKeys)),
  );
  const reason =
    invalidCount > 0
      ? t('calculator.invalidCount', { count: invalidCount })
      : t('calculator.missingCount', { count: errorCount });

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
        <AppText variant="captionBold" color="textSecondary" maxScale={MAX_FONT_SCALE}>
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
