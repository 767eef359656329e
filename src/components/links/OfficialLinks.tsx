import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scheme } from '../../rules';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import LinkSheet from './LinkSheet';

export default function OfficialLinks({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  const [selectedUrl, setSelectedUrl] = useState<string | null>(null);
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          trailingIcon="open-outline"
          title={t('schemes.officialSource')}
          onPress={() => setSelectedUrl(scheme.sourceUrl)}
        />
        <Button
          variant="secondary"
          trailingIcon="open-outline"
          title={t('schemes.apply')}
          onPress={() => setSelectedUrl(scheme.applyUrl)}
        />
      </ButtonRow>
      {selectedUrl && <LinkSheet url={selectedUrl} onClose={() => setSelectedUrl(null)} />}
    </>
  );
}
