import { useTranslation } from 'react-i18next';

import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import CategoryThumbnail from '../../components/schemes/CategoryThumbnail';
import SchemeCard from '../../components/schemes/SchemeCard';
import StateChip from '../../components/state/StateChip';
import { useOwnState } from '../../components/state/useOwnState';
import type { ScreenProps } from '../../navigation/types';
import { getCategorySchemes } from '../../rules';

export default function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { t } = useTranslation();
  const ownState = useOwnState();
  const { category } = route.params;
  const schemes = getCategorySchemes(category);
  return (
    <Screen
      header={
        <Header>
          <StateChip {...ownState} />
        </Header>
      }
    >
      <PageTitle
        title={t(`schemes.category.${category}`)}
        subtitle={t('schemes.schemeCount', { count: schemes.length })}
        trailing={<CategoryThumbnail category={category} size={74} tiltDegrees={6} />}
      />
      {schemes.map((scheme) => (
        <SchemeCard key={scheme.id} scheme={scheme} />
      ))}
    </Screen>
  );
}
