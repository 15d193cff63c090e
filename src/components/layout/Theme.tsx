import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { PaletteContext } from '@/hooks/usePalette';
import { PALETTES } from '@/lib/theme';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

type ThemeProps = { children: ReactNode };

/** Gives the colour tokens their values, following the system. */
export function Theme({ children }: ThemeProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </PaletteContext>
  );
}
