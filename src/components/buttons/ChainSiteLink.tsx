import type { Chain } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import { openChainSite } from '@/services/links';

import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';
import { Tappable } from './Tappable';

type ChainSiteLinkProps = { chain: Chain };

export function ChainSiteLink({ chain }: ChainSiteLinkProps): ReactElement {
  const wording = useWording();

  // A button: react-native-web leaves Enter on a link to an href, which a Pressable lacks.
  return (
    <Tappable
      className="max-w-full flex-row items-center justify-center gap-1 px-2"
      onPress={() => openChainSite(chain)}
    >
      <AppText variant="control" tone="accent" className="shrink text-center">
        {wording.t('common.chainSite', { chain: wording.chain(chain) })}
      </AppText>
      <Glyph name="open-outline" size={16} tone="accent" />
    </Tappable>
  );
}
