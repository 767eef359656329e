import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedEstimate } from '../../store';
import { useRelabeling } from '../person/useRelabeling';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import ListRow from '../ui/ListRow';
import LabelSheet from './LabelSheet';
import { useDeleteEstimate } from './useDeleteEstimate';

interface SavedEstimateActionsProps {
  /** The estimate to rename or delete. */
  savedEstimate: SavedEstimate;
  /** Called after the delete has been written. */
  onDeleted: () => void;
}

/** Rename and delete, for people who do not find the swipe gesture. */
export default function SavedEstimateActions({
  savedEstimate,
  onDeleted,
}: SavedEstimateActionsProps) {
  const { t } = useTranslation();
  const { id, label } = savedEstimate;
  const { getMergeWarning, applyLabel } = useRelabeling([savedEstimate]);
  const deleteEstimate = useDeleteEstimate();
  const [isRenaming, setIsRenaming] = useState(false);

  const handleDelete = async () => {
    if (await deleteEstimate(id)) onDeleted();
  };

  return (
    <Card variant="list">
      <ListRow
        icon="create-outline"
        title={t('result.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <Divider />
      <ListRow
        icon="trash-outline"
        trailingIcon={null}
        color="error"
        title={t('result.deleteEstimate')}
        onPress={handleDelete}
      />
      {isRenaming && (
        <LabelSheet
          title={t('result.rename')}
          actionTitle={t('result.saveLabel')}
          initialLabel={label ?? ''}
          getWarning={getMergeWarning}
          onSubmit={applyLabel}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
