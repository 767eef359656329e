import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';

/** Speaks `text` with an on-device voice. Speech stops when the screen loses focus. */
export default function ReadAloudButton({ text }: { text: string }) {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const [status, setStatus] = useState<'ended' | 'speaking' | 'noVoice'>('ended');

  useFocusEffect(useCallback(() => () => speaker.stop(), [speaker]));

  const speakText = async () => {
    setStatus('speaking');
    setStatus(await speaker.speak(text, i18n.language));
  };

  return (
    <>
      {status === 'speaking' ? (
        <IconButton icon="stop" label={t('result.stopReading')} onPress={() => speaker.stop()} />
      ) : (
        <IconButton icon="volume-high-outline" label={t('result.readAloud')} onPress={speakText} />
      )}
      {status === 'noVoice' && (
        <Sheet title={t('result.noVoiceTitle')} onClose={() => setStatus('ended')}>
          <AppText color="textSecondary">{t('result.noVoiceBody')}</AppText>
          <AppText>
            {Platform.OS === 'ios' ? t('result.getVoiceIos') : t('result.getVoiceAndroid')}
          </AppText>
          <Button title={t('common.ok')} onPress={() => setStatus('ended')} />
        </Sheet>
      )}
    </>
  );
}
