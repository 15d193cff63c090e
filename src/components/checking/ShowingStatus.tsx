import { type Chain, formatMinutes } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import { FEW_SEATS } from '@/lib/limits';
import { isGone, type ShowingCheck } from '@/utils/plans/checkShowings';
import { toSpan } from '@/utils/plans/spans';

import { SeatsLabel } from '../plans/SeatsLabel';
import { AppText } from '../text/AppText';

// CGV counts wheelchair spaces among its seats, and they are the last to go.
const WHEELCHAIR_CHAIN = 'A';

type ShowingStatusProps = { check: ShowingCheck; chain: Chain };

/** A showing's seats where they are known, and what has become of it. */
export function ShowingStatus({ check, chain }: ShowingStatusProps): ReactElement {
  const wording = useWording();

  const { t } = wording;
  const { state, latest, changes, nearest } = check;

  if (state === 'begun' || state === 'unconfirmed') {
    return (
      <AppText variant="note" className="max-w-full font-semibold">
        {t(`checking.states.${state}`)}
      </AppText>
    );
  }

  const hasFewSeats = !latest.soldOut && (latest.seatsLeft ?? FEW_SEATS) < FEW_SEATS;
  const facts = { end: formatMinutes(toSpan(latest).end), hall: wording.hall(latest) };
  return (
    <>
      {!isGone(check) && !changes.includes('soldOut') && <SeatsLabel showing={latest} wording={wording} />}
      {hasFewSeats && chain === WHEELCHAIR_CHAIN && (
        <AppText variant="caption" tone="secondary" className="max-w-full">
          {t('plan.wheelchair')}
        </AppText>
      )}
      {changes.map((change) => (
        <AppText key={change} variant="note" tone="warning" className="w-full font-semibold">
          {t(`checking.changes.${change}`, facts)}
          {nearest && `\n${t('checking.nearest', { time: formatMinutes(toSpan(nearest).start) })}`}
        </AppText>
      ))}
    </>
  );
}
