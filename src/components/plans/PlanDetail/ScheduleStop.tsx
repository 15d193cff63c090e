import { formatMinutes, type Showing } from '@cinema/showtimes';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { formatSpan } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';
import { joinFacts } from '@/utils/wording';

import { Tappable } from '../../buttons/Tappable';
import { Box } from '../../elements/Box';
import { AppText } from '../../text/AppText';
import { Glyph } from '../../text/Glyph';

const ROW = { testID: 'schedule-stop', className: 'flex-row gap-2.5' };

type ScheduleStopProps = {
  stop: Stop;

  /** Null puts the times above the title. */
  timeWidth: number | null;
  children: ReactNode;
  onChoose?: (showing: Showing) => void;
};

export function ScheduleStop({
  stop: { showing, start, end, color },
  timeWidth,
  children,
  onChoose,
}: ScheduleStopProps): ReactElement {
  const wording = useWording();

  const { t } = wording;
  const content = (
    <>
      {timeWidth !== null && (
        <Box className="min-h-[68px] justify-between" style={{ width: timeWidth }}>
          <AppText variant="figure" tone="accent">
            {formatMinutes(start)}
          </AppText>
          <AppText variant="smallFigure" tone="secondary">
            {formatMinutes(end)}
          </AppText>
        </Box>
      )}
      <Box className="w-1 rounded-full" style={{ backgroundColor: color }} />
      <Box className="flex-1 gap-0.5">
        {timeWidth === null && (
          <AppText variant="figure" tone="accent">
            {formatSpan({ start, end })}
          </AppText>
        )}
        <Box className="flex-row items-center gap-1">
          <AppText variant="strong" className="flex-1">
            {wording.title(showing)}
          </AppText>
          {onChoose && <Glyph name="chevron-forward" size={18} tone="secondary" />}
        </Box>
        <AppText variant="note" tone="secondary">
          {joinFacts(wording.hall(showing), t('common.minutes', { minutes: showing.runtimeMin }))}
        </AppText>
        <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">{children}</Box>
      </Box>
    </>
  );
  return onChoose ? (
    <Tappable {...ROW} onPress={() => onChoose(showing)}>
      {content}
    </Tappable>
  ) : (
    <View {...ROW} accessible>
      {content}
    </View>
  );
}
