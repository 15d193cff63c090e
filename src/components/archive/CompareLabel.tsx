import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { formatSpan, type Stop } from '@/utils/plans';

import { AppText } from '../text/AppText';

// The minutes of a bar that one line of text takes, and those that the times and the format take.
const MINUTES_PER_LINE = 18;
const MINUTES_FOR_FACTS = 42;

type CompareLabelProps = { stop: Stop };

export function CompareLabel({ stop }: CompareLabelProps): ReactElement {
  const wording = useWording();

  const { showing, start, end } = stop;
  const titleLines =
    Math.floor((end - start - MINUTES_FOR_FACTS) / MINUTES_PER_LINE) - Number(showing.soldOut);

  return (
    <View className="pl-2 pr-0.5 pt-1">
      <AppText variant="tick">{formatSpan(stop)}</AppText>
      {showing.soldOut && (
        <AppText variant="badge" tone="inverse" className="self-start rounded-badge bg-warning px-1">
          {wording.seats(showing)}
        </AppText>
      )}
      <AppText variant="caption" className="font-semibold" numberOfLines={Math.max(1, titleLines)}>
        {wording.title(showing)}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {wording.format(showing.format)}
      </AppText>
    </View>
  );
}
