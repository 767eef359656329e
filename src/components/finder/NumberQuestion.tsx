import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getInputLabel } from '../../i18n';
import { colors, MIN_TOUCH_SIZE, outlines, pressedStyles, radii, spacing } from '../../theme';
import type { FieldProps } from '../calculator/fieldProps';
import NumberField from '../calculator/NumberField';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** A number input with a "Not sure" option. Typing a number deselects the option. */
export default function NumberQuestion(fieldProps: FieldProps) {
  const { form, scheme, input } = fieldProps;
  const { t } = useTranslation();
  const isNotSure = useStore(form, (state) => state.drafts[input.key] === null);
  const question = getInputLabel(t, scheme, input.key);
  const color = isNotSure ? 'surfaceRaised' : 'text';

  const selectNotSure = () => {
    form.getState().setDraft(input.key, null);
    Keyboard.dismiss();
  };

  return (
    <NumberField {...fieldProps}>
      <Pressable
        role="radio"
        aria-label={`${t('finder.notSure')}, ${question}`}
        aria-checked={isNotSure}
        onPress={selectNotSure}
        style={({ pressed }) => [
          styles.option,
          isNotSure && styles.selected,
          pressed && pressedStyles.flat,
        ]}
      >
        <Icon name={isNotSure ? 'checkmark-circle' : 'radio-button-off'} color={color} />
        <AppText variant="bodyBold" color={color}>
          {t('finder.notSure')}
        </AppText>
      </Pressable>
    </NumberField>
  );
}

const styles = StyleSheet.create({
  option: {
    ...outlines.regular,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  selected: { backgroundColor: colors.primary },
});
