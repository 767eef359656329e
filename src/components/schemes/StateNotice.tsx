import { useTranslation } from 'react-i18next';

import { getNotOfferedReason, getStateNotes, getStateTopUp } from '../../engine';
import { formatAmountWithPeriod, translateMessage } from '../../i18n';
import type { Scheme, State } from '../../rules';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import { useCurrentDate } from '../useCurrentDate';

const LAST_TIER = { index: Infinity, isBetweenTiers: false };

interface StateNoticeProps {
  /** The scheme whose State rules are shown. */
  scheme: Scheme;
  /** Null when no State is chosen. */
  state: State | null;
}

/** What differs in `state`, or a request to choose one. Nothing when the State has no effect. */
export default function StateNotice({ scheme, state }: StateNoticeProps) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();

  if (!state) {
    if (!scheme.stateDependent) return null;
    return (
      <Notice
        tone="info"
        icon="location-outline"
        title={t('schemes.stateVaries')}
        body={t('schemes.chooseStateForRate')}
      />
    );
  }

  const title = t('schemes.inState', { stateCode: state.code });
  const notOfferedReason = getNotOfferedReason(scheme, state);
  if (notOfferedReason) {
    const body = translateMessage(t, notOfferedReason);
    return <Notice tone="negative" icon="close-circle" title={title} body={body} />;
  }

  const notes = getStateNotes(scheme, state);
  const topUp = getStateTopUp({ scheme, state, currentDate }, LAST_TIER, scheme.amountPeriod);
  if (notes.length === 0 && !topUp) return null;
  return (
    <Notice tone="info" icon="location-outline" title={title}>
      {notes.map((note) => (
        <AppText key={note.key}>{translateMessage(t, note)}</AppText>
      ))}
      {topUp && (
        <AppText variant="bodyBold">
          {topUp.amountInr === undefined
            ? t('schemes.hasTopUp')
            : t('schemes.topUpUpTo', { amount: formatAmountWithPeriod(t, topUp) })}
        </AppText>
      )}
      {topUp?.note && <AppText>{translateMessage(t, topUp.note)}</AppText>}
    </Notice>
  );
}
