import type { Chain } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import { CHAIN_COLORS } from '@/lib/theme';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

type ChainBadgeProps = { chain: Chain };

export function ChainBadge({ chain }: ChainBadgeProps): ReactElement {
  const { t } = useWording();

  return (
    <Box className="rounded-badge px-1.5" style={{ backgroundColor: CHAIN_COLORS[chain] }}>
      <AppText variant="badge" tone="white">
        {t(`chainBadges.${chain}`)}
      </AppText>
    </Box>
  );
}
