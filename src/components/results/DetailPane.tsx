import type { Showing } from '@cinema/showtimes';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { type ScrollView } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { countChanged } from '@/utils/plans/checkShowings';
import type { OpenPlan } from '@/utils/plans/followPlan';
import { toPlanKey } from '@/utils/plans/planKey';

import { ChangeablePlan } from '../changing/ChangeablePlan';
import { Box } from '../elements/Box';
import { PlanDetail } from '../plans/PlanDetail/PlanDetail';
import { AppText } from '../text/AppText';

type DetailPaneProps = { open: OpenPlan; onChangeFilm: (showing: Showing) => void };

export function DetailPane({ open, onChangeFilm }: DetailPaneProps): ReactElement {
  const wording = useWording();
  const detail = useRef<ScrollView>(null);

  const planKey = toPlanKey(open.plan);
  const changedCount = countChanged(open.checks);

  // Another plan starts at its top, and so does the notice of a change.
  useLayoutEffect(() => {
    detail.current?.scrollTo({ y: 0, animated: false });
  }, [planKey, changedCount]);

  return (
    <Box className="flex-[7] pt-1">
      <AppText role="heading" aria-level={2} variant="note" className="font-semibold">
        {wording.summary(open.plan)}
      </AppText>
      <PlanDetail ref={detail} cinema={open.plan.cinema} isPane>
        <ChangeablePlan open={open} onChangeFilm={onChangeFilm} />
      </PlanDetail>
    </Box>
  );
}
