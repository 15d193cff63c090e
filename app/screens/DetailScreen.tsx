import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { chosenPlanAtom, isInPaneAtom } from '@/atoms/planning/chosenPlan';
import { ChangeablePlan } from '@/components/changing/ChangeablePlan';
import { Page } from '@/components/layout/Page';
import { PlanDetail } from '@/components/plans/PlanDetail/PlanDetail';
import { PlanTitleBar } from '@/components/plans/PlanTitleBar';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function DetailScreen({ navigation }: ScreenProps<'Detail'>): ReactElement | null {
  const wording = useWording();
  const { isWide } = useWindowShape();
  const isFocused = useIsFocused();
  const open = useOpenPlan(useAtomValue(chosenPlanAtom));
  const setIsInPane = useSetAtom(isInPaneAtom);

  // Unfolded, Results shows the plan in its side pane.
  const shouldLeave = isFocused && (isWide || !open);
  useEffect(() => {
    if (!shouldLeave) return;
    setIsInPane(isWide);
    navigation.popTo('Results');
  }, [shouldLeave, isWide, navigation, setIsInPane]);

  return (
    open && (
      <Page>
        <PlanTitleBar plan={open.plan} note={wording.summary(open.plan)} onBack={navigation.goBack} />
        <PlanDetail cinema={open.plan.cinema}>
          <ChangeablePlan
            open={open}
            onChangeFilm={({ filmId }) => navigation.navigate('ChangeFilm', { filmId })}
          />
        </PlanDetail>
      </Page>
    )
  );
}
