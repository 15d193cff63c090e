import { useAtomValue, useStore } from 'jotai';
import { type ReactElement, useEffect, useRef } from 'react';

import { chosenPlanAtom } from '@/atoms/planning/chosenPlan';
import { cinemaAtom } from '@/atoms/planning/plannerState';
import { Page } from '@/components/layout/Page';
import { ResultsBody } from '@/components/results/ResultsBody';
import { ResultsTitleBar } from '@/components/results/ResultsTitleBar';
import { useDayLoading } from '@/hooks/useDayLoading';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { Plan } from '@/lib/models';

import type { ScreenProps } from '../navigation/routes';

export function ResultsScreen({ navigation }: ScreenProps<'Results'>): ReactElement | null {
  const { isWide } = useWindowShape();
  const store = useStore();
  const cinema = useAtomValue(cinemaAtom);
  const wasWide = useRef(isWide);
  useDayLoading();

  // Reached by its address before a cinema was chosen.
  useEffect(() => {
    if (!cinema) navigation.popToTop();
  }, [cinema, navigation]);

  // Folding takes the side pane away, so its plan becomes a screen.
  useEffect(() => {
    const hasFolded = wasWide.current && !isWide;
    wasWide.current = isWide;
    if (hasFolded && navigation.isFocused() && store.get(chosenPlanAtom)) navigation.navigate('Detail');
  }, [isWide, navigation, store]);

  function handleOpenPlan(plan: Plan): void {
    store.set(chosenPlanAtom, plan);
    if (!isWide) navigation.navigate('Detail');
  }

  return (
    cinema && (
      <Page isFullWidth={isWide} hasAd>
        <ResultsTitleBar cinema={cinema} onBack={navigation.goBack} />
        <ResultsBody
          cinema={cinema}
          onOpenPlan={handleOpenPlan}
          onOpenDetails={() => navigation.navigate('Details', { over: 'results' })}
          onOpenFilms={() => navigation.navigate('Films')}
        />
      </Page>
    )
  );
}
