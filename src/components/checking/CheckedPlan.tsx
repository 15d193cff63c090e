import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { usePlanCheck } from '@/hooks/usePlanCheck';
import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { isUnchanged, toUnchecked } from '@/utils/plans/checkShowings';
import { describeSeatsTime } from '@/utils/plans/seatsTime';
import { joinFacts } from '@/utils/wording';

import { Schedule } from '../plans/PlanDetail/Schedule';
import { FailureNotice } from '../snapshots/FailureNotice';
import { AppText } from '../text/AppText';
import { CheckBanner } from './CheckBanner';
import { Replan } from './Replan';
import { ShowingStatus } from './ShowingStatus';

type CheckedPlanProps = { plan: SavedPlan; onReplan: () => void };

/** A saved plan as it was saved, and until its date has passed, what is known of it now. */
export function CheckedPlan({ plan, onReplan }: CheckedPlanProps): ReactElement {
  const wording = useWording();
  const check = usePlanCheck(plan);
  const today = useAtomValue(todayAtom);

  const { t } = wording;
  const { chain } = plan.cinema;
  const checks = check?.checks ?? plan.showings.map(toUnchecked);
  const seatsTime = check?.checkedAt
    ? t('plan.seatsAsOf', { time: wording.instant(check.checkedAt, today) })
    : describeSeatsTime(plan, wording);

  return (
    <>
      {check && <CheckBanner day={plan} check={check} />}
      {check && <FailureNotice day={plan} />}
      <Schedule
        plan={plan}
        note={joinFacts(wording.summary(plan), seatsTime)}
        renderStatus={(index) => (
          <>
            {isUnchanged(checks[index]!) && (
              <AppText variant="caption" className="font-semibold">
                {t('checking.states.unchanged')}
              </AppText>
            )}
            <ShowingStatus check={checks[index]!} chain={chain} />
          </>
        )}
      />
      {check && <Replan day={plan} checks={checks} onPinned={onReplan} />}
    </>
  );
}
