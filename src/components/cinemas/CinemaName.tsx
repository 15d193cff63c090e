import { type Cinema, isSampleCinema } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { ChainBadge } from './ChainBadge';

type CinemaNameProps = { cinema: Cinema; tone?: 'label' | 'secondary' | 'accent' };

export function CinemaName({ cinema, tone }: CinemaNameProps): ReactElement {
  const wording = useWording();

  return (
    <Box className="flex-row flex-wrap items-center gap-x-2">
      <ChainBadge chain={cinema.chain} />
      <AppText tone={tone} className="shrink">
        {wording.branch(cinema)}
      </AppText>
      {isSampleCinema(cinema) && (
        <AppText variant="caption" tone="secondary">
          {wording.t('common.sample')}
        </AppText>
      )}
    </Box>
  );
}
