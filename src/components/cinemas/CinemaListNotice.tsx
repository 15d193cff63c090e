import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { cinemaListsAtom, LIST_PROBLEMS, loadCinemasAtom } from '@/atoms/cinemas/cinemaLists';
import { useWording } from '@/hooks/useWording';

import { ChainSiteLink } from '../buttons/ChainSiteLink';
import { PillButton } from '../buttons/PillButton';
import { Box } from '../elements/Box';
import { Notice } from '../feedback/Notice';

/** Names the chains whose cinemas may not all be listed, and why. */
export function CinemaListNotice(): ReactElement | null {
  const wording = useWording();
  const lists = useAtomValue(cinemaListsAtom).filter(({ problem }) => problem);
  const loadCinemas = useSetAtom(loadCinemasAtom);
  if (lists.length === 0) return null;

  const { t } = wording;
  const forbidden = lists.filter(({ problem }) => problem === 'forbidden');
  const sentences = LIST_PROBLEMS.flatMap((problem) => {
    const chains = lists.filter((list) => list.problem === problem).map(({ chain }) => wording.chain(chain));
    return chains.length > 0 ? t(`search.${problem}`, { chains: chains.join(', ') }) : [];
  });

  return (
    <Box className="pt-1">
      <Notice isWarning message={sentences.join(' ')}>
        {lists.length > forbidden.length && <PillButton label={t('common.retry')} onPress={loadCinemas} />}
        {forbidden.map(({ chain }) => (
          <ChainSiteLink key={chain} chain={chain} />
        ))}
      </Notice>
    </Box>
  );
}
