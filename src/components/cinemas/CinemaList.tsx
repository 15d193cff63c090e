import { type Chain, CHAINS, type Cinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import {
  allCinemasAtom,
  isLoadingCinemasAtom,
  loadCinemasAtom,
  missingChainsAtom,
} from '@/atoms/cinemas/cinemaLists';
import { useWording } from '@/hooks/useWording';
import { groupByRegion, searchCinemas } from '@/utils/cinemas/cinemaSearch';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { GroupedList } from '../layout/GroupedList';
import { CinemaRow } from './CinemaRow';

type CinemaListProps = { text: string; chain: Chain | null; onSelect: (cinema: Cinema) => void };

export function CinemaList({ text, chain, onSelect }: CinemaListProps): ReactElement {
  const wording = useWording();
  const cinemas = useAtomValue(allCinemasAtom);
  const missingChains = useAtomValue(missingChainsAtom);
  const isLoading = useAtomValue(isLoadingCinemasAtom);
  const loadCinemas = useSetAtom(loadCinemasAtom);

  const { t } = wording;

  const matches = searchCinemas(cinemas, text).filter((cinema) => chain === null || cinema.chain === chain);
  const groups = groupByRegion(matches, wording.branch).map((group) => ({
    title: wording.region(group.region),
    items: group.cinemas,
  }));

  const retry = <PillButton label={t('common.retry')} onPress={loadCinemas} />;

  if (missingChains.length === CHAINS.length) {
    return (
      <EmptyState glyph="cloud-offline-outline" message={t('search.unavailable')}>
        {retry}
      </EmptyState>
    );
  }
  return (
    <GroupedList
      query={`${chain} ${text}`}
      groups={groups}
      getKey={({ id }) => id}
      renderItem={(cinema) => <CinemaRow cinema={cinema} onSelect={onSelect} />}
      ListHeaderComponent={
        missingChains.length > 0 ? (
          <Notice
            isWarning
            message={t('search.missing', { chains: missingChains.map(wording.chain).join(', ') })}
          >
            {retry}
          </Notice>
        ) : null
      }
      ListEmptyComponent={
        isLoading ? (
          <EmptyState message={t('search.loading')} />
        ) : (
          <EmptyState glyph="search" message={t('search.noMatch')} />
        )
      }
    />
  );
}
