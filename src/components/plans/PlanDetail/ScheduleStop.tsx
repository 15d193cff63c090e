import { formatMinutes } from '@cinema/showtimes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { useWording } from '@/hooks/useWording';
import type { Stop } from '@/utils/plans/stops';
import { joinFacts } from '@/utils/wording';

import { AppText } from '../../text/AppText';
import { SeatsLabel } from '../SeatsLabel';

const TIME_WIDTH = 52;

type ScheduleStopProps = { stop: Stop };

export function ScheduleStop({
  stop: { showing, start, end, color, gapAfter, mealsAfter },
}: ScheduleStopProps): ReactElement {
  const wording = useWording();
  const timeColumn = { width: TIME_WIDTH * useTextScale() };

  const { t } = wording;

  return (
    <>
      <View className="min-h-[68px] flex-row gap-2.5">
        <View className="justify-between" style={timeColumn}>
          <AppText variant="figure" tone="accent">
            {formatMinutes(start)}
          </AppText>
          <AppText variant="smallFigure" tone="secondary">
            {formatMinutes(end)}
          </AppText>
        </View>
        <View className="w-1 rounded-full" style={{ backgroundColor: color }} />
        <View className="flex-1 items-start gap-0.5">
          <AppText variant="strong" className="w-full">
            {wording.title(showing)}
          </AppText>
          <AppText variant="note" tone="secondary" className="w-full">
            {joinFacts(wording.hall(showing), t('common.minutes', { minutes: showing.runtimeMin }))}
          </AppText>
          <SeatsLabel showing={showing} wording={wording} />
        </View>
      </View>
      {gapAfter !== null && (
        <View className="flex-row gap-2.5 py-1">
          <View style={timeColumn} />
          <View className="w-1 items-center justify-evenly">
            {[0, 1, 2].map((dot) => (
              <View key={dot} className="size-[3px] rounded-full bg-secondary" />
            ))}
          </View>
          <AppText variant="note" tone="secondary" className="flex-1 py-1">
            {wording.gap(gapAfter, mealsAfter)}
          </AppText>
        </View>
      )}
    </>
  );
}
