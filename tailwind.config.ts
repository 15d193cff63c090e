import type { Config } from 'tailwindcss';

import { HEAVY_FONT, PALETTES } from './src/lib/theme';

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 6, 8, 9, 10, 11, 12];

// Each of these sets variables on every element, which each restyle has to carry.
const UNUSED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type file is empty
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './src/**/*.tsx'],

  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((plugin) => [plugin, false])),
  theme: {
    // Pixels, so that a browser's text size scales only the text, as a phone's does.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      shade: '#00000040',

      // Tailwind's reset colours placeholders with this, by default too faint to read.
      gray: { 400: 'var(--secondary)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    fontFamily: { heavy: HEAVY_FONT },
    extend: {
      borderRadius: { group: '14px', badge: '5px' },
      minHeight: { row: '50px' },
      maxWidth: { page: '640px' },
    },
  },
} satisfies Config;
