import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { cinemaAtom } from '@/atoms/planning/plannerState';
import { searchDayAtom } from '@/atoms/planning/searchDay';
import { dayLoadAtom, hasDayPassedAtom } from '@/atoms/snapshots/currentDay';
import { FilmsForm } from '@/components/films/FilmsForm';
import { Sheet } from '@/components/layout/Sheet';
import { NoSnapshot } from '@/components/snapshots/NoSnapshot';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function FilmsSheet({ navigation }: ScreenProps<'Films'>): ReactElement | null {
  const { t, chain } = useWording();
  const cinema = useAtomValue(cinemaAtom);
  const day = useAtomValue(searchDayAtom);
  const { isOpened } = useAtomValue(dayLoadAtom);
  const hasDayPassed = useAtomValue(hasDayPassedAtom);

  // Only Results loads a day, or leads on from one that has passed.
  const shouldLeave = !isOpened || hasDayPassed;
  useEffect(() => {
    if (shouldLeave) navigation.popTo('Tabs', { screen: 'PlanTab', params: { screen: 'Results' } });
  }, [shouldLeave, navigation]);

  return (
    cinema && (
      <Sheet title={t('films.title')} subtitle={t('films.savedPerChain', { chain: chain(cinema.chain) })}>
        {day ? (
          <FilmsForm chain={cinema.chain} day={day} onApplied={navigation.goBack} />
        ) : (
          <NoSnapshot cinema={cinema} />
        )}
      </Sheet>
    )
  );
}
