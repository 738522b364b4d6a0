import path from 'node:path';

import type { Config } from 'tailwindcss';

import { fixedColors, palettes, PAGE_GUTTER, radii } from './src/shared/theme/tokens';

// `ThemeProvider` assigns these variables from the light or the dark palette.
const paletteColors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `var(--color-${token})`]),
);

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...paletteColors, ...fixedColors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      spacing: { gutter: `${PAGE_GUTTER}px` },
    },
  },
} satisfies Config;
