import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/theme';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

type GlyphProps = { name: GlyphName; size?: number; tone?: ColorToken };

export function Glyph({ name, size = 20, tone = 'label' }: GlyphProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
