import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Icon from '../ui/Icon';
import IconText from '../ui/IconText';
import Sheet from '../ui/Sheet';
import { fieldStyle } from '../ui/TextField';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useLinkOpening } from './useLinkOpening';

interface LinkSheetProps {
  /** The sheet shows its hostname. */
  url: string;
  /** False for a news report or another unofficial source. Defaults to true. */
  isOfficial?: boolean;
  /** Called on a dismissal, and after the link has opened. */
  onClose: () => void;
}

/** The confirmation before a link opens, or the offline message in its place. */
export default function LinkSheet({ url, isOfficial = true, onClose }: LinkSheetProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { status, confirmOpening } = useLinkOpening(url, onClose);
  const [copyStatus, setCopyStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  useAnnouncement(copyStatus === 'copied' ? t('common.linkCopied') : null);

  if (status === 'checking') return null;

  const copyLink = () =>
    clipboard.copyText(url).then(
      () => setCopyStatus('copied'),
      () => setCopyStatus('failed'),
    );
  const isOffline = status === 'offline';
  const leavingTitle = isOfficial ? t('common.leavingApp') : t('common.leavingToOtherSite');

  return (
    <Sheet title={isOffline ? t('common.offline') : leavingTitle} onClose={onClose}>
      <View style={styles.address}>
        {isOffline ? (
          <Icon name="cloud-offline-outline" />
        ) : (
          <Icon name="lock-closed" color="primary" />
        )}
        <AppText variant="bodyBold">{new URL(url).hostname}</AppText>
      </View>
      <AppText color="textSecondary">
        {isOffline ? t('common.offlineBody') : t('common.checkAddress')}
      </AppText>
      {copyStatus === 'copied' && (
        <IconText
          icon="checkmark-circle"
          color="primary"
          variant="bodyBold"
          text={t('common.linkCopied')}
        />
      )}
      {copyStatus === 'failed' && <ErrorText text={t('common.copyFailed')} />}
      {isOffline ? (
        <Button icon="copy-outline" title={t('common.copyLink')} onPress={copyLink} />
      ) : (
        <Button trailingIcon="open-outline" title={t('common.openSite')} onPress={confirmOpening} />
      )}
      <Button variant="secondary" title={t('common.stayHere')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ address: { ...fieldStyle, paddingVertical: spacing.sm } });
