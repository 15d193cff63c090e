import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { formatSpan } from '@/utils/plans/spans';
import type { Stop } from '@/utils/plans/stops';

import { AppText } from '../text/AppText';

const BADGE = 'self-start rounded-badge px-1';

type CompareLabelProps = {
  stop: Stop;
  top: number;
  isDiffering: boolean;
  onHeight: (height: number) => void;
};

export function CompareLabel({ stop, top, isDiffering, onHeight }: CompareLabelProps): ReactElement {
  const wording = useWording();

  const { showing } = stop;

  // Grey and red text would be too faint on a tinted bar.
  return (
    <View
      testID="compare-label"
      className="absolute inset-x-0 py-1 pl-2 pr-0.5"
      style={{ top }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {isDiffering && (
        <AppText variant="badge" tone="inverse" className={`${BADGE} mb-0.5 bg-label`}>
          {wording.t('archive.differs')}
        </AppText>
      )}
      <AppText variant="tick">{formatSpan(stop)}</AppText>
      <AppText variant="caption" className="font-bold">
        {wording.title(showing)}
      </AppText>
      <AppText variant="caption">{wording.hall(showing)}</AppText>
      {showing.soldOut ? (
        <AppText variant="badge" tone="inverse" className={`${BADGE} bg-warning`}>
          {wording.seats(showing)}
        </AppText>
      ) : (
        <AppText variant="caption">{wording.seats(showing)}</AppText>
      )}
    </View>
  );
}
