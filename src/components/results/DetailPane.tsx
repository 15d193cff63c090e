import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStaleNotice } from '@/hooks/useStaleNotice';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';

import { PlanDetail } from '../plans/PlanDetail/PlanDetail';
import { AppText } from '../text/AppText';

type DetailPaneProps = { plan: Plan };

export function DetailPane({ plan }: DetailPaneProps): ReactElement {
  const wording = useWording();
  const staleNotice = useStaleNotice();

  return (
    <View className="flex-[7] pt-1">
      <AppText role="heading" aria-level={2} variant="note" className="font-semibold">
        {wording.summary(plan)}
      </AppText>
      <PlanDetail plan={plan} stamp={staleNotice} isPane />
    </View>
  );
}
