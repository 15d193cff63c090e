import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

type ColorScopeProps = { children: ReactNode };

/** Gives the colour classes their values. A browser draws a Modal outside the app's, so it needs its own. */
export function ColorScope({ children }: ColorScopeProps): ReactElement {
  const palette = usePalette();

  return (
    <View className="flex-1" style={vars(palette)}>
      {children}
    </View>
  );
}
