import { useTranslation } from 'react-i18next';

import { useStores } from '../../store';
import { getPersonKey } from '../../text/label';
import LabelSheet from '../saved/LabelSheet';
import { showToast } from '../ui/ToastHost';
import type { Person } from './groupByPerson';

interface RenamePersonSheetProps {
  /** Must come from a `ready` store, or estimates that are still loading would keep their label. */
  person: Person;
  /** Everyone who has an estimate, to warn before two people are merged. */
  peopleByKey: ReadonlyMap<string, Person>;
  /** Receives the new key once the labels are written, before the ticks move. */
  onRenamed: (personKey: string) => void;
  /** Called on a dismissal, and after a rename. */
  onClose: () => void;
}

/** Relabels all of a person's estimates, and moves their ticks to the new label. */
export default function RenamePersonSheet({
  person,
  peopleByKey,
  onRenamed,
  onClose,
}: RenamePersonSheetProps) {
  const { t } = useTranslation();
  const { savedEstimates, checklists } = useStores();

  const getMergeWarning = (label: string) => {
    const newKey = getPersonKey(label);
    return newKey !== person.personKey && peopleByKey.has(newKey) ? t('saved.mergeWarning') : null;
  };

  const renamePerson = async (label: string | null) => {
    if (label === null) throw new Error('LabelSheet submitted a null label with isLabelRequired');
    const ids = person.estimates.map(({ id }) => id);
    const outcome = await savedEstimates.getState().relabelEstimates(ids, label);
    if (outcome !== 'written') return outcome;

    const newKey = getPersonKey(label);
    onRenamed(newKey);
    const moveOutcome = await checklists.getState().movePerson(person.personKey, newKey);
    if (moveOutcome !== 'written') showToast({ text: t('saved.ticksNotMoved') });
    return outcome;
  };

  return (
    <LabelSheet
      title={t('saved.renamePerson')}
      actionTitle={t('result.saveLabel')}
      initialLabel={person.label}
      isLabelRequired
      getWarning={getMergeWarning}
      onSubmit={renamePerson}
      onClose={onClose}
    />
  );
}
