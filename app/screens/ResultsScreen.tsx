import type { Showing } from '@cinema/showtimes';
import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { chosenPlanAtom, isInPaneAtom } from '@/atoms/planning/chosenPlan';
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
  const isFocused = useIsFocused();
  const store = useStore();
  const cinema = useAtomValue(cinemaAtom);
  useDayLoading();

  // Reached by its address before a cinema was chosen.
  useEffect(() => {
    if (!cinema) navigation.popToTop();
  }, [cinema, navigation]);

  // Folding takes the side pane away, so its plan becomes a screen.
  useEffect(() => {
    if (isWide || !isFocused || !store.get(isInPaneAtom)) return;
    store.set(isInPaneAtom, false);
    if (store.get(chosenPlanAtom)) navigation.navigate('Detail');
  }, [isWide, isFocused, navigation, store]);

  // Leaving Results closes the pane.
  useEffect(() => () => store.set(isInPaneAtom, false), [store]);

  function handleOpenPlan(plan: Plan): void {
    store.set(chosenPlanAtom, plan);
    store.set(isInPaneAtom, isWide);
    if (!isWide) navigation.navigate('Detail');
  }

  function handleChangeFilm(plan: Plan, { filmId }: Showing): void {
    handleOpenPlan(plan);
    navigation.navigate('ChangeFilm', { filmId });
  }

  return (
    cinema && (
      <Page isFullWidth={isWide} hasAd>
        <ResultsTitleBar cinema={cinema} onBack={navigation.goBack} />
        <ResultsBody
          cinema={cinema}
          onOpenPlan={handleOpenPlan}
          onChangeFilm={handleChangeFilm}
          onOpenDetails={() => navigation.navigate('Details', { over: 'results' })}
          onOpenFilms={() => navigation.navigate('Films')}
        />
      </Page>
    )
  );
}
