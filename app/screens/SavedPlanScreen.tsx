import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { deletePlanAtom, savedPlansAtom } from '@/atoms/archive/savedPlans';
import { CheckedPlan } from '@/components/checking/CheckedPlan';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { PlanActions } from '@/components/plans/PlanDetail/PlanActions';
import { PlanDetail } from '@/components/plans/PlanDetail/PlanDetail';
import { PlanTitleBar } from '@/components/plans/PlanTitleBar';
import { useWording } from '@/hooks/useWording';

import { createResultsRoute, type ScreenProps } from '../navigation/routes';

export function SavedPlanScreen({ navigation, route }: ScreenProps<'SavedPlan'>): ReactElement {
  const wording = useWording();
  const plan = useAtomValue(savedPlansAtom).find(({ id }) => id === route.params.id);
  const deletePlan = useSetAtom(deletePlanAtom);

  const { t } = wording;

  if (!plan) {
    return (
      <Page>
        <TitleBar title={t('tabs.archive')} onBack={navigation.goBack} />
        <EmptyState glyph="bookmark-outline" message={t('archive.gone')} />
      </Page>
    );
  }
  return (
    <Page>
      <PlanTitleBar
        plan={plan}
        note={t('checking.savedAt', { time: wording.instant(plan.savedAt) })}
        onBack={navigation.goBack}
      />
      <PlanDetail key={plan.id} cinema={plan.cinema}>
        <CheckedPlan plan={plan} onReplan={() => navigation.navigate('Tabs', createResultsRoute())} />
        <PlanActions plan={plan} onDelete={() => deletePlan(plan) && navigation.goBack()} />
      </PlanDetail>
    </Page>
  );
}
