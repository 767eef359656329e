import { useTranslation } from 'react-i18next';

import { getOfficialName, getSchemeName } from '../../i18n';
import type { Scheme } from '../../rules';
import PageTitle from '../layout/PageTitle';
import CategoryThumbnail from './CategoryThumbnail';

/** The everyday name, with the official name under it. */
export default function SchemeTitle({ scheme }: { scheme: Scheme }) {
  const { t } = useTranslation();
  return (
    <PageTitle
      leading={<CategoryThumbnail category={scheme.category} />}
      title={getSchemeName(t, scheme)}
      subtitle={getOfficialName(t, scheme)}
    />
  );
}
