export const HEAVY_FONT = 'Nunito_800ExtraBold';

export const PALETTES = {
  light: {
    page: '#F2F2F7',
    card: '#FFFFFF',
    fill: '#E5E5EA',
    thumb: '#FFFFFF',
    label: '#000000',
    secondary: '#6C6C70',
    divider: '#C6C6C8',
    accent: '#0066D6',
    tint: '#E8F1FD',
    inverse: '#FFFFFF',
    warning: '#C4001A',
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2C2C2E',
    thumb: '#0D2440',
    label: '#FFFFFF',
    secondary: '#A1A1A8',
    divider: '#38383A',
    accent: '#409CFF',
    tint: '#0D2440',
    inverse: '#000000',
    warning: '#FF6961',
  },
};

export const CHAIN_COLORS = { A: '#C8102E', B: '#8A5A00', C: '#5A34A3' };

// The films with the most showings take the first, most distinct colours.
const FILM_COLORS = [
  '#5E5CE6',
  '#FF9F0A',
  '#30B0C7',
  '#FF375F',
  '#34C759',
  '#BF5AF2',
  '#A2845E',
  '#0A84FF',
  '#E0C200',
  '#FF8FC7',
  '#00856F',
  '#D9531E',
  '#8E8E93',
  '#8DB600',
  '#A83279',
  '#9DB4FF',
];

export type Palette = typeof PALETTES.light;
export type ColorToken = keyof Palette;

export function getFilmColor(colorIndex: number): string {
  // Past the list, steps of the golden angle keep hues apart.
  return FILM_COLORS[colorIndex] ?? `hsl(${Math.round(colorIndex * 137.5) % 360}, 45%, 62%)`;
}
