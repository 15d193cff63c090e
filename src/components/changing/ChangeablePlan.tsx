import type { Showing } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { pinsAtom } from '@/atoms/planning/pins';
import { optionalMustSeesAtom } from '@/atoms/planning/results';
import { useStaleNotice } from '@/hooks/useStaleNotice';
import { useWording } from '@/hooks/useWording';
import { countChanged, hasOverlap, isGone } from '@/utils/plans/checkShowings';
import type { OpenPlan } from '@/utils/plans/followPlan';
import { toPlanKey } from '@/utils/plans/planKey';
import { withoutFilms } from '@/utils/tuning/filmChoices';
import { joinFacts } from '@/utils/wording';

import { ShowingStatus } from '../checking/ShowingStatus';
import { Notice } from '../feedback/Notice';
import { PlanActions } from '../plans/PlanDetail/PlanActions';
import { Schedule } from '../plans/PlanDetail/Schedule';
import { AppText } from '../text/AppText';

type ChangeablePlanProps = { open: OpenPlan; onChangeFilm: (showing: Showing) => void };

/** An unsaved plan of the current day. */
export function ChangeablePlan({ open: { plan, checks }, onChangeFilm }: ChangeablePlanProps): ReactElement {
  const { t, title, instant } = useWording();
  const staleNotice = useStaleNotice();
  const today = useAtomValue(todayAtom);
  const pins = useAtomValue(pinsAtom);
  const leftOut = withoutFilms(useAtomValue(optionalMustSeesAtom), plan.showings);

  const count = countChanged(checks);
  const canBeWatched = !checks.some(isGone) && !hasOverlap(checks);
  const seatsTime = plan.seatsReadAt && t('plan.seatsAsOf', { time: instant(plan.seatsReadAt, today) });

  return (
    <>
      {count > 0 && <Notice isWarning message={t('checking.changedSinceOpened', { count })} />}
      {checks[0]?.state === 'begun' && <Notice isWarning message={t('checking.begun')} />}
      {staleNotice && <Notice message={staleNotice} />}
      <Schedule
        plan={plan}
        note={joinFacts(t('changing.hint'), seatsTime)}
        renderStatus={(index) => (
          <>
            {pins.some(({ id }) => id === plan.showings[index]!.id) && (
              <AppText variant="caption" tone="accent" className="font-semibold">
                {t('plan.pinned')}
              </AppText>
            )}
            <ShowingStatus check={checks[index]!} chain={plan.cinema.chain} />
          </>
        )}
        onChoose={onChangeFilm}
      />
      {leftOut.length > 0 && <Notice message={t('plan.leftOut', { films: leftOut.map(title).join(', ') })} />}
      {canBeWatched ? (
        <PlanActions key={toPlanKey(plan)} plan={plan} />
      ) : (
        <Notice message={t('checking.mend')} />
      )}
    </>
  );
}
