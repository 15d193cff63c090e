import type { Showing } from '@cinema/showtimes';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useTextScale } from '@/hooks/useTextScale';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { describeMeals } from '@/utils/plans/outerMeals';
import { listStops } from '@/utils/plans/stops';

import { Box } from '../../elements/Box';
import { Group } from '../../forms/Group';
import { ScheduleGap } from './ScheduleGap';
import { ScheduleStop } from './ScheduleStop';

const TIME_WIDTH = 52;

type ScheduleProps = {
  plan: Plan;
  note: string;
  renderStatus: (index: number) => ReactNode;
  onChoose?: (showing: Showing) => void;
};

export function Schedule({ plan, note, renderStatus, onChoose }: ScheduleProps): ReactElement {
  const wording = useWording();
  const textScale = useTextScale();
  const { hasLargeText } = useWindowShape();

  // With large text, a column of times would take half the width.
  const timeWidth = hasLargeText ? null : TIME_WIDTH * textScale;

  return (
    <Group note={note}>
      <Box className="p-3.5">
        <ScheduleGap minutes={null} meals={describeMeals(plan, 0, wording)} timeWidth={timeWidth} />
        {listStops(plan).map((stop, index) => (
          <Fragment key={index}>
            <ScheduleStop stop={stop} timeWidth={timeWidth} onChoose={onChoose}>
              {renderStatus(index)}
            </ScheduleStop>
            <ScheduleGap
              minutes={stop.gapAfter}
              meals={describeMeals(plan, index + 1, wording)}
              timeWidth={timeWidth}
            />
          </Fragment>
        ))}
      </Box>
    </Group>
  );
}
