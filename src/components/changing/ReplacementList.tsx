import type { Showing } from '@cinema/showtimes';
import { type ReactElement, useState } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Replacement } from '@/utils/plans/replacements';

import { EmptyState } from '../feedback/EmptyState';
import { Row } from '../forms/Row';
import { GroupedList } from '../layout/GroupedList';
import { ReplacementRow } from './ReplacementRow';

// A hit has twenty other times, which would push the other films out of sight.
const FIRST_TIMES = 3;

type ReplacementListProps = {
  leaving: Showing;
  replacements: readonly Replacement[];
  emptyMessage: string;
  children: ReactElement;
  onChoose: (showing: Showing) => void;
};

export function ReplacementList({
  leaving,
  replacements,
  emptyMessage,
  children,
  onChoose,
}: ReplacementListProps): ReactElement {
  const { t } = useWording();
  const [showsAllTimes, setShowsAllTimes] = useState(false);

  const isSameFilm = ({ showing }: Replacement): boolean => showing.filmId === leaving.filmId;
  const times = replacements.filter(isSameFilm);
  const isFolded = !showsAllTimes && times.length > FIRST_TIMES + 1;
  const groups = [
    {
      title: t('changing.otherTimes'),
      items: isFolded ? [...times.slice(0, FIRST_TIMES), 'allTimes' as const] : times,
    },
    { title: t('changing.otherFilms'), items: replacements.filter((other) => !isSameFilm(other)) },
  ];

  return (
    <GroupedList
      groups={groups.filter(({ items }) => items.length > 0)}
      getKey={(item) => (item === 'allTimes' ? item : item.showing.id)}
      renderItem={(item) =>
        item === 'allTimes' ? (
          <Row
            tone="accent"
            label={t('changing.allTimes', { times: times.length })}
            onPress={() => setShowsAllTimes(true)}
          />
        ) : (
          <ReplacementRow
            replacement={item}
            isSameFilm={isSameFilm(item)}
            onPress={() => onChoose(item.showing)}
          />
        )
      }
      ListHeaderComponent={children}
      ListEmptyComponent={<EmptyState glyph="swap-horizontal" message={emptyMessage} />}
    />
  );
}
