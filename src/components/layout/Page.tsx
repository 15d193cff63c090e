import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../elements/Box';
import { AdSlot } from './AdSlot';
import { Layer } from './Layer';

type PageProps = { isFullWidth?: boolean; hasAd?: boolean; children: ReactNode };

export function Page({ isFullWidth, hasAd, children }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <Layer style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Box className={`w-full flex-1 self-center ${isFullWidth ? 'max-w-[1280px]' : 'max-w-page'}`}>
        {children}
      </Box>
      {hasAd && <AdSlot />}
    </Layer>
  );
}
