import type { ReactElement } from 'react';

import { useBarHeights } from '@/hooks/useBarHeights';
import { useWording } from '@/hooks/useWording';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

/** The local version: an empty banner. A vendor's banner would go inside it, given `adConsentAtom`. */
export function AdSlot(): ReactElement {
  const { t } = useWording();
  const { adSlot } = useBarHeights();

  return (
    <Box
      aria-hidden
      className="items-center justify-center border-t-[0.5px] border-divider"
      style={{ height: adSlot }}
    >
      <AppText variant="caption" tone="secondary">
        {t('common.ad')}
      </AppText>
    </Box>
  );
}
