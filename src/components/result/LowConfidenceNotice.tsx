import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSkippedInputDefs, type EstimateRequest } from '../../engine';
import { getInputLabel } from '../../i18n';
import StatePickerSheet from '../state/StatePickerSheet';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

interface LowConfidenceNoticeProps {
  /** The request of the result on screen. */
  request: EstimateRequest;
  /** Receives the State chosen for this estimate only. */
  onChangeState: (stateCode: string | null) => void;
  /** Opens the form at the input with this key. */
  onEditInput: (inputKey: string) => void;
}

/** The one action that raises a low confidence: choosing a State, or giving a skipped answer. */
export default function LowConfidenceNotice({
  request: { scheme, state, inputs },
  onChangeState,
  onEditInput,
}: LowConfidenceNoticeProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [skippedInput] = getSkippedInputDefs(scheme, inputs);
  const noticeProps = {
    tone: 'info',
    icon: 'bulb-outline',
    title: t('result.raiseConfidence'),
  } as const;

  if (scheme.stateDependent && !state) {
    return (
      <Notice {...noticeProps} body={t('result.raiseWithState')}>
        <Button
          variant="secondary"
          title={t('common.chooseState')}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <StatePickerSheet
            isForOneEstimate
            stateCode={null}
            onChange={onChangeState}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Notice>
    );
  }

  if (!skippedInput) return null;
  const question = getInputLabel(t, scheme, skippedInput.key);
  return (
    <Notice {...noticeProps} body={t('result.raiseWithAnswer', { question })}>
      <Button
        variant="secondary"
        title={t('result.addAnswer')}
        onPress={() => onEditInput(skippedInput.key)}
      />
    </Notice>
  );
}
