import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { deletePlanAtom, savedPlansAtom } from '@/atoms/archive/savedPlans';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { PlanDetail } from '@/components/plans/PlanDetail/PlanDetail';
import { PlanTitleBar } from '@/components/plans/PlanTitleBar';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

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
      <PlanTitleBar plan={plan} onBack={navigation.goBack} />
      <PlanDetail
        plan={plan}
        stamp={t('archive.savedAt', { time: wording.instant(plan.savedAt) })}
        onDelete={() => deletePlan(plan) && navigation.goBack()}
      />
    </Page>
  );
}
