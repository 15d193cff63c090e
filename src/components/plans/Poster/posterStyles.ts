import type { TextStyle, ViewStyle } from 'react-native';

import { HEAVY_FONT, PALETTES } from '@/lib/theme';

const DESIGN_WIDTH = 360;

// The image goes to other people, so it follows neither the theme nor the text size.
const { page, card, label, secondary, accent } = PALETTES.light;

type PosterStyles = Record<'page' | 'card' | 'row' | 'times' | 'bar' | 'film', ViewStyle> &
  Record<'heading' | 'start' | 'end' | 'title' | 'note' | 'smallHours' | 'gap' | 'footer', TextStyle>;

/** Every length scales with the width, so the image is the same at any pixel ratio. */
export function createPosterStyles(width: number): PosterStyles {
  const unit = width / DESIGN_WIDTH;
  const text = (size: number, color: string): TextStyle => ({
    color,
    fontSize: size * unit,
    lineHeight: size * 1.4 * unit,
  });
  return {
    page: { width, backgroundColor: page, padding: 18 * unit },
    card: { backgroundColor: card, borderRadius: 14 * unit, padding: 14 * unit, marginVertical: 12 * unit },
    row: { flexDirection: 'row', minHeight: 52 * unit },
    times: { width: 58 * unit, justifyContent: 'space-between' },
    bar: { width: 4 * unit, borderRadius: 2 * unit, marginRight: 10 * unit },
    film: { flex: 1 },
    heading: { ...text(21, label), fontWeight: '800' },
    start: { ...text(17, accent), fontFamily: HEAVY_FONT },
    end: { ...text(13, secondary), fontFamily: HEAVY_FONT },
    title: { ...text(16, label), fontWeight: '700' },
    note: text(13, secondary),
    smallHours: { ...text(13, accent), fontWeight: '600' },
    gap: { ...text(12, secondary), marginLeft: 72 * unit, marginVertical: 7 * unit },
    footer: { ...text(12, secondary), textAlign: 'center' },
  };
}
