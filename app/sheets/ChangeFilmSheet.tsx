import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';

import { chosenPlanAtom } from '@/atoms/planning/chosenPlan';
import { FilmChanges } from '@/components/changing/FilmChanges';
import { Sheet } from '@/components/layout/Sheet';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useWording } from '@/hooks/useWording';
import { isGone } from '@/utils/plans/checkShowings';
import type { OpenPlan } from '@/utils/plans/followPlan';
import { formatSpan, toSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { createResultsRoute, type ScreenProps } from '../navigation/routes';

export function ChangeFilmSheet({ navigation, route }: ScreenProps<'ChangeFilm'>): ReactElement | null {
  const { t, title } = useWording();
  const isFocused = useIsFocused();
  const current = useOpenPlan(useAtomValue(chosenPlanAtom));

  // The sheet slides away as it was, though its film may have left the plan.
  const [closedWith, setClosedWith] = useState<OpenPlan | null>(null);

  const open = closedWith ?? current;
  const check = open?.checks.find(({ latest }) => latest.filmId === route.params?.filmId);

  // Reached by its address, with no such plan open.
  const shouldLeave = isFocused && !check;
  useEffect(() => {
    if (shouldLeave) navigation.popTo('Tabs', createResultsRoute());
  }, [shouldLeave, navigation]);

  function handleDone(): void {
    setClosedWith(open);
    navigation.goBack();
  }

  if (!open || !check) return null;

  const othersStay = t('changing.othersStay', { count: open.checks.length - 1 });
  return (
    <Sheet title={title(check.latest)} subtitle={joinFacts(formatSpan(toSpan(check.latest)), othersStay)}>
      <FilmChanges plan={open.plan} showing={check.latest} canPin={!isGone(check)} onDone={handleDone} />
    </Sheet>
  );
}
