import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { formatSpan } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';

import { AppText } from '../text/AppText';

// The minutes of a bar that one line of text takes, and those that the times and the padding take.
const MINUTES_PER_LINE = 18;
const MINUTES_FOR_TIMES = 24;

// About what one line of the narrowest column holds.
const CHARACTERS_PER_LINE = 12;

type CompareLabelProps = { stop: Stop };

export function CompareLabel({ stop }: CompareLabelProps): ReactElement {
  const wording = useWording();

  const { showing, start, end } = stop;
  const format = wording.format(showing);
  const lines = Math.floor((end - start - MINUTES_FOR_TIMES) / MINUTES_PER_LINE) - Number(showing.soldOut);
  const formatLines = format.length > CHARACTERS_PER_LINE && lines >= 4 ? 2 : 1;

  return (
    <View className="pl-2 pr-0.5 pt-1">
      <AppText variant="tick">{formatSpan(stop)}</AppText>
      {showing.soldOut && (
        <AppText variant="badge" tone="inverse" className="self-start rounded-badge bg-warning px-1">
          {wording.seats(showing)}
        </AppText>
      )}
      <AppText variant="caption" className="font-semibold" numberOfLines={Math.max(1, lines - formatLines)}>
        {wording.title(showing)}
      </AppText>
      <AppText variant="caption" numberOfLines={formatLines}>
        {format}
      </AppText>
    </View>
  );
}
