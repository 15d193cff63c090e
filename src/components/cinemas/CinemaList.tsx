import type { Chain, Cinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import {
  allCinemasAtom,
  hasNoCinemaListAtom,
  isLoadingCinemasAtom,
  loadCinemasAtom,
} from '@/atoms/cinemas/cinemaLists';
import { useWording } from '@/hooks/useWording';
import { groupByRegion, searchCinemas, sortByName } from '@/utils/cinemas/cinemaSearch';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { GroupedList } from '../layout/GroupedList';
import { CinemaListNotice } from './CinemaListNotice';
import { CinemaRow } from './CinemaRow';

type CinemaListProps = { text: string; chain: Chain | null; onSelect: (cinema: Cinema) => void };

export function CinemaList({ text, chain, onSelect }: CinemaListProps): ReactElement {
  const { t, branch, region } = useWording();
  const cinemas = useAtomValue(allCinemasAtom);
  const hasNoList = useAtomValue(hasNoCinemaListAtom);
  const isLoading = useAtomValue(isLoadingCinemasAtom);
  const loadCinemas = useSetAtom(loadCinemasAtom);

  const sorted = useMemo(() => sortByName(cinemas, branch), [cinemas, branch]);
  const ofChain = chain ? sorted.filter((cinema) => cinema.chain === chain) : sorted;
  const { named, others } = searchCinemas(ofChain, text);
  const groups = [
    ...(named.length > 0 ? [{ title: t('search.matches'), items: named }] : []),
    ...groupByRegion(others).map((group) => ({ title: region(group.region), items: group.cinemas })),
  ];

  function renderEmpty(): ReactElement | null {
    if (isLoading) return <EmptyState message={t('search.loading')} />;
    if (ofChain.length > 0) return <EmptyState glyph="search" message={t('search.noMatch')} />;

    // The notice above says why a chain has no cinemas.
    if (!hasNoList) return null;
    return (
      <EmptyState glyph="cloud-offline-outline" message={t('search.unavailable')}>
        <PillButton label={t('common.retry')} onPress={loadCinemas} />
      </EmptyState>
    );
  }

  return (
    <GroupedList
      query={`${chain} ${text}`}
      groups={groups}
      getKey={({ id }) => id}
      renderItem={(cinema) => <CinemaRow cinema={cinema} onSelect={onSelect} />}
      ListHeaderComponent={hasNoList ? null : <CinemaListNotice />}
      ListEmptyComponent={renderEmpty()}
    />
  );
}
