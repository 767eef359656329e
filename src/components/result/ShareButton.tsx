import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import { showToast } from '../ui/ToastHost';

interface ShareButtonProps {
  /** Builds the text when the button is pressed. */
  getText: () => string;
  /** For the header. */
  isIconOnly?: boolean;
}

export default function ShareButton({ getText, isIconOnly = false }: ShareButtonProps) {
  const { t } = useTranslation();
  const { textSharer } = useServices();
  const shareText = () =>
    textSharer.shareText(getText()).catch(() => showToast({ text: t('result.shareFailed') }));
  if (isIconOnly) {
    return <IconButton icon="share-social-outline" label={t('result.share')} onPress={shareText} />;
  }
  return (
    <Button
      variant="secondary"
      icon="share-social-outline"
      title={t('result.share')}
      onPress={shareText}
    />
  );
}
