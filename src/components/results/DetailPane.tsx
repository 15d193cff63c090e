import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';

import { PlanDetail } from '../plans/PlanDetail/PlanDetail';
import { AppText } from '../text/AppText';

type DetailPaneProps = { plan: Plan };

export function DetailPane({ plan }: DetailPaneProps): ReactElement {
  return (
    <View className="flex-[7] pt-1">
      <AppText role="heading" aria-level={2} variant="note" className="font-semibold">
        {useWording().summary(plan)}
      </AppText>
      <PlanDetail plan={plan} isPane />
    </View>
  );
}
