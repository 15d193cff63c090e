import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';

import { Box } from '../../elements/Box';
import { AppText } from '../../text/AppText';

/** `minutes` is null before the first film and after the last, and negative where two films overlap. */
type ScheduleGapProps = { minutes: number | null; meals: string | null; timeWidth: number | null };

export function ScheduleGap({ minutes, meals, timeWidth }: ScheduleGapProps): ReactElement | null {
  const { t, gap, duration } = useWording();
  if (minutes === null && meals === null) return null;

  return (
    <Box className="flex-row gap-2.5 py-1">
      {timeWidth !== null && <Box style={{ width: timeWidth }} />}
      <Box className="w-1 items-center justify-evenly">
        {[0, 1, 2].map((dot) => (
          <Box key={dot} className="size-[3px] rounded-full bg-secondary" />
        ))}
      </Box>
      <Box className="flex-1 flex-row flex-wrap gap-x-2 py-1">
        {minutes !== null && (
          <AppText variant="note" tone={minutes < 0 ? 'warning' : 'secondary'} className="max-w-full">
            {minutes < 0 ? t('checking.overlapOf', { time: duration(-minutes) }) : gap(minutes, [])}
          </AppText>
        )}
        {meals && (
          <AppText variant="note" tone="accent" className="max-w-full font-semibold">
            {meals}
          </AppText>
        )}
      </Box>
    </Box>
  );
}
