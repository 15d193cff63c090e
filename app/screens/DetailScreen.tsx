import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { chosenPlanAtom } from '@/atoms/planning/chosenPlan';
import { Page } from '@/components/layout/Page';
import { PlanDetail } from '@/components/plans/PlanDetail/PlanDetail';
import { PlanTitleBar } from '@/components/plans/PlanTitleBar';
import { useStaleNotice } from '@/hooks/useStaleNotice';
import { useWindowShape } from '@/hooks/useWindowShape';

import type { ScreenProps } from '../navigation/routes';

export function DetailScreen({ navigation }: ScreenProps<'Detail'>): ReactElement | null {
  const { isWide } = useWindowShape();
  const isFocused = useIsFocused();
  const plan = useAtomValue(chosenPlanAtom);
  const staleNotice = useStaleNotice();

  // Unfolded, Results shows the plan in its side pane.
  const shouldLeave = isFocused && (isWide || !plan);
  useEffect(() => {
    if (shouldLeave) navigation.popTo('Results');
  }, [shouldLeave, navigation]);

  return (
    plan && (
      <Page>
        <PlanTitleBar plan={plan} onBack={navigation.goBack} />
        <PlanDetail plan={plan} stamp={staleNotice} />
      </Page>
    )
  );
}
