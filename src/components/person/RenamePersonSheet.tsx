import { useTranslation } from 'react-i18next';

import { getPersonKey } from '../../text/label';
import LabelSheet from '../saved/LabelSheet';
import type { Person } from './groupByPerson';
import { useRelabeling } from './useRelabeling';

interface RenamePersonSheetProps {
  /** Must come from a `ready` store, or estimates that are still loading would keep their label. */
  person: Person;
  /** Receives the new key once the labels are written, before the ticks move. */
  onRenamed: (personKey: string) => void;
  /** Called on a dismissal, and after a rename. */
  onClose: () => void;
}

/** Relabels all of a person's estimates, and moves their ticks to the new label. */
export default function RenamePersonSheet({ person, onRenamed, onClose }: RenamePersonSheetProps) {
  const { t } = useTranslation();
  const { getMergeWarning, applyLabel } = useRelabeling(person.estimates);
  return (
    <LabelSheet
      title={t('saved.renamePerson')}
      actionTitle={t('result.saveLabel')}
      initialLabel={person.label}
      isLabelRequired
      getWarning={getMergeWarning}
      onSubmit={(label) => applyLabel(label, () => onRenamed(getPersonKey(label ?? '')))}
      onClose={onClose}
    />
  );
}
