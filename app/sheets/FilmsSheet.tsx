import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { cinemaAtom } from '@/atoms/planning/plannerState';
import { filmsOfDayAtom } from '@/atoms/planning/results';
import { dayLoadAtom } from '@/atoms/snapshots/currentDay';
import { PillButton } from '@/components/buttons/PillButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilmMarkRow } from '@/components/films/FilmMarkRow';
import { GroupedList } from '@/components/layout/GroupedList';
import { Sheet } from '@/components/layout/Sheet';
import { useMarkDraft } from '@/hooks/useMarkDraft';
import { useWording } from '@/hooks/useWording';
import type { Film } from '@/lib/models';

import type { ScreenProps } from '../navigation/routes';

export function FilmsSheet({ navigation }: ScreenProps<'Films'>): ReactElement {
  const wording = useWording();
  const cinema = useAtomValue(cinemaAtom);
  const films = useAtomValue(filmsOfDayAtom);
  const isDayOpen = useAtomValue(dayLoadAtom) !== null;
  const { appliedMarks, getMode, setMode, clear, apply } = useMarkDraft();

  const { t } = wording;

  // Old marks come first: a must film that is not showing empties the results.

  const absent = appliedMarks.filter((mark) => !films.some(({ filmId }) => filmId === mark.filmId));
  const groups = [
    { title: t('films.notShowing'), items: absent },
    { title: t('films.showing'), items: films },
  ].filter(({ items }) => items.length > 0);

  // Reached by its address: only Results loads the day.
  useEffect(() => {
    if (!isDayOpen) navigation.popTo('Tabs', { screen: 'PlanTab', params: { screen: 'Results' } });
  }, [isDayOpen, navigation]);

  return (
    <Sheet
      title={t('films.title')}
      subtitle={cinema ? t('films.savedPerChain', { chain: wording.chain(cinema.chain) }) : undefined}
    >
      <GroupedList<Film>
        groups={groups}
        getKey={({ filmId }) => filmId}
        renderItem={(film) => <FilmMarkRow film={film} mode={getMode(film)} onChange={setMode} />}
        ListEmptyComponent={<EmptyState glyph="film-outline" message={t('films.none')} />}
      />
      <View className="flex-row flex-wrap gap-2 border-t-[0.5px] border-divider px-4 py-3">
        <PillButton label={t('films.clearAll')} className="grow" onPress={clear} />
        <PillButton
          isPrimary
          label={t('films.apply')}
          className="grow-[3]"
          onPress={() => apply() && navigation.goBack()}
        />
      </View>
    </Sheet>
  );
}
