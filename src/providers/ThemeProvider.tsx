import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorScope } from '@/components/layout/ColorScope';
import { PaletteContext } from '@/hooks/usePalette';
import { PALETTES } from '@/lib/theme';

type ThemeProviderProps = { children: ReactNode };

/** Light or dark, following the system. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <ColorScope>{children}</ColorScope>
    </PaletteContext>
  );
}
