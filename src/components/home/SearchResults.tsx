import { useTranslation } from 'react-i18next';

import { searchSchemes } from '../../i18n';
import SectionHeading from '../layout/SectionHeading';
import SchemeCard from '../schemes/SchemeCard';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

interface SearchResultsProps {
  /** In any of the app's languages. */
  query: string;
  /** Called by the button of the empty state. */
  onClearQuery: () => void;
}

export default function SearchResults({ query, onClearQuery }: SearchResultsProps) {
  const { t } = useTranslation();
  const schemes = searchSchemes(query, { skipsUnknownWords: true });
  const title =
    schemes.length > 0 ? t('schemes.matchCount', { count: schemes.length }) : t('schemes.noMatch');
  useAnnouncement(title);

  if (schemes.length === 0) {
    return (
      <EmptyState icon="search" title={title} body={t('schemes.noMatchBody')}>
        <Button variant="secondary" title={t('schemes.browseAll')} onPress={onClearQuery} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeading title={title} />
      {schemes.map((scheme) => (
        <SchemeCard key={scheme.id} scheme={scheme} />
      ))}
    </>
  );
}
