import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSpan, type Stop } from '@/utils/plans';
import type { Wording } from '@/utils/wording';

import { AppText } from '../../text/AppText';
import { SeatsLabel } from '../SeatsLabel';

type FilmLineProps = { stop: Stop; wording: Wording };

// With large text the film wraps under its times.
export function FilmLine({ stop, wording }: FilmLineProps): ReactElement {
  const { showing, color, gapAfter } = stop;

  return (
    <View testID="film-line" className="flex-row flex-wrap gap-x-2 pl-3">
      <View className="absolute inset-y-0.5 left-0 w-1 rounded-full" style={{ backgroundColor: color }} />
      <View className="w-[5.125rem]">
        <AppText variant="smallFigure">{formatSpan(stop)}</AppText>
        {gapAfter !== null && (
          <AppText variant="caption" tone="secondary">
            {wording.t('plan.gap', { minutes: gapAfter })}
          </AppText>
        )}
      </View>
      <View className="shrink grow basis-[7rem] flex-row flex-wrap content-start items-center justify-between gap-x-2">
        <AppText variant="control" numberOfLines={2} className="w-full">
          {wording.title(showing)}
        </AppText>
        <AppText variant="caption" tone="secondary" className="shrink grow basis-[4rem]">
          {wording.hall(showing)}
        </AppText>
        <SeatsLabel showing={showing} wording={wording} />
      </View>
    </View>
  );
}
