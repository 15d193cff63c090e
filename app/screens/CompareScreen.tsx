import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { savedPlansAtom } from '@/atoms/archive/savedPlans';
import { Comparison } from '@/components/archive/Comparison';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useWording();
  const savedPlans = useAtomValue(savedPlansAtom);

  const plans = route.params.ids.split(',').flatMap((id) => savedPlans.find((plan) => plan.id === id) ?? []);

  return (
    <Page>
      <TitleBar title={t('archive.compare')} onBack={navigation.goBack} />
      {plans.length > 0 ? (
        <Comparison plans={plans} onOpen={(id) => navigation.navigate('SavedPlan', { id })} />
      ) : (
        <EmptyState glyph="bookmark-outline" message={t('archive.gone')} />
      )}
    </Page>
  );
}
