import type { Combination } from '@cinema/planner';
import type { Showing } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useTextScale } from '@/hooks/useTextScale';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import type { PlanMaker } from '@/utils/plans/planMaker';
import { createPlanSentence } from '@/utils/plans/planSentence';
import { formatSpan, type Span, toPlanSpan } from '@/utils/plans/spans';
import { listStops } from '@/utils/plans/stops';

import { Tappable } from '../../buttons/Tappable';
import { Box } from '../../elements/Box';
import { AppText } from '../../text/AppText';
import { FilmLine } from './FilmLine';
import { SaveButton } from './SaveButton';
import { Timeline } from './Timeline';

type PlanCardProps = {
  combination: Combination;
  makePlan: PlanMaker;
  axis: Span;
  pins: readonly Showing[];
  isChosen: boolean;
  onOpen: (plan: Plan) => void;
};

export function PlanCard({
  combination,
  makePlan,
  axis,
  pins,
  isChosen,
  onOpen,
}: PlanCardProps): ReactElement {
  const wording = useWording();
  const textScale = useTextScale();
  const { hasLargeText } = useWindowShape();

  const plan = makePlan(combination);
  const stops = listStops(plan);

  return (
    <Box testID="plan-card" className="pb-2.5">
      <Tappable
        aria-label={createPlanSentence(plan, wording, pins)}
        className={`gap-1.5 rounded-group border-2 bg-card px-3 pb-2.5 pt-2.5 ${isChosen ? 'border-accent' : 'border-card'}`}
        onPress={() => onOpen(plan)}
      >
        <Box className="flex-row flex-wrap items-baseline gap-x-2 pr-8">
          <AppText variant="figure" tone="accent">
            {formatSpan(toPlanSpan(plan), ' – ')}
          </AppText>
          <AppText variant="note" tone="secondary" className="shrink">
            {wording.summary(plan)}
          </AppText>
        </Box>
        <Timeline stops={stops} axis={axis} />
        {stops.map((stop, index) => (
          <FilmLine
            key={index}
            stop={stop}
            wording={wording}
            textScale={textScale}
            isPinned={pins.some(({ id }) => id === stop.showing.id)}
            isStacked={hasLargeText}
          />
        ))}
      </Tappable>
      <SaveButton plan={plan} />
    </Box>
  );
}
