import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { getInputLabel, getSchemeText } from '../../i18n';
import { usePinView } from '../ui/ScrollColumn';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import type { FieldProps } from './fieldProps';

interface FieldCardProps extends FieldProps {
  /** Keeps the card in sight above the keyboard. */
  isFocused?: boolean;
  /** The control and its error. */
  children: ReactNode;
  /** Shown under the help text. */
  footer?: ReactNode;
}

/** One question: its label, control and help text. */
export default function FieldCard({
  form,
  scheme,
  input,
  isFocused = false,
  children,
  footer,
}: FieldCardProps) {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const pinView = usePinView();
  const revealRequest = useStore(form, ({ revealRequest: request }) =>
    request?.key === input.key ? request : null,
  );

  useEffect(() => {
    if (cardRef.current && (isFocused || revealRequest)) return pinView?.('card', cardRef.current);
  }, [isFocused, revealRequest, pinView]);

  const label = getInputLabel(t, scheme, input.key);
  return (
    <Card ref={cardRef} collapsable={false}>
      <AppText variant="label">
        {input.required ? label : t('calculator.optionalLabel', { label })}
      </AppText>
      {children}
      <AppText variant="caption" color="textSecondary">
        {getSchemeText(t, scheme, `inputs.${input.key}.help`)}
      </AppText>
      {footer}
    </Card>
  );
}
