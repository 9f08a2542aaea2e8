import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, LIGHT_COLORS, RADII } from './src/constants/theme';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is a font family, so `font-bold` selects a family and sets no fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    fontSize: {
      caption: ['12px', '16px'],
      small: ['14px', '20px'],
      body: ['16px', '22px'],
      title: ['20px', '26px'],
      display: ['28px', '34px'],
      hero: ['72px', '80px'],
    },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      boxShadow: { card: '0px 1px 3px rgba(15, 23, 42, 0.08)' },
      elevation: { card: '1' },
    },
  },
} satisfies Config;
