import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSpan, type Stop } from '@/utils/plans';
import type { Wording } from '@/utils/wording';

import { AppText } from '../../text/AppText';
import { SeatsLabel } from '../SeatsLabel';

const TIMES_WIDTH = 82;

/** `isStacked` puts the film under its times, for large text. */
type FilmLineProps = { stop: Stop; wording: Wording; textScale: number; isStacked: boolean };

export function FilmLine({ stop, wording, textScale, isStacked }: FilmLineProps): ReactElement {
  const { showing, color, gapAfter } = stop;
  const gap = gapAfter !== null && (
    <AppText variant="caption" tone="secondary">
      {wording.t('plan.gap', { minutes: gapAfter })}
    </AppText>
  );

  return (
    <View className={`gap-x-2 pl-3 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      <View className="absolute inset-y-0.5 left-0 w-1 rounded-full" style={{ backgroundColor: color }} />
      <View style={{ width: TIMES_WIDTH * textScale }}>
        <AppText variant="smallFigure">{formatSpan(stop)}</AppText>
        {!isStacked && gap}
      </View>
      <View
        className={`flex-row flex-wrap content-start items-center justify-end gap-x-2 ${isStacked ? '' : 'flex-1'}`}
      >
        <AppText variant="control" className="w-full">
          {wording.title(showing)}
        </AppText>
        <AppText variant="caption" tone="secondary" className="shrink grow">
          {wording.hall(showing)}
        </AppText>
        <SeatsLabel showing={showing} wording={wording} />
      </View>
      {isStacked && gap}
    </View>
  );
}
