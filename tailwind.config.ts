import type { Config } from 'tailwindcss';

import { COLORS, MAX_CONTENT_WIDTH } from './src/theme/tokens';

const themeColors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [token, `var(--color-${token})`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', black: '#000000', white: '#ffffff', ...themeColors },
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
  },
} satisfies Config;
