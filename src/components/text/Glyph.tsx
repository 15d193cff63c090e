import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/theme';

import { PlainText } from '../elements/PlainText';

export type GlyphName = keyof typeof Ionicons.glyphMap;

type GlyphProps = { name: GlyphName; size?: number; tone?: ColorToken };

/** The font is loaded at start-up, so an icon needs none of the library's wrappers that wait for it. */
export function Glyph({ name, size = 20, tone = 'label' }: GlyphProps): ReactElement {
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: usePalette()[tone] };

  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      className="web:select-none web:leading-[normal]"
      style={style}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </PlainText>
  );
}
