import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

import { COLORS, FONT_SIZES, READABLE_WIDTH, type Colors } from './src/theme/tokens'

function createColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]))
}

const colorSchemePlugin = plugin((api) => {
  api.addBase({
    ':root': createColorVariables(COLORS.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(COLORS.dark) },
  })
})

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's typings declare no exports.
  presets: [require('nativewind/preset')],
  // No class uses `dark:`; the variables follow the system. The default, 'media', throws in NativeWind's web runtime.
  darkMode: 'class',
  plugins: [colorSchemePlugin],
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`])),
      fontSize: FONT_SIZES,
      maxWidth: { readable: `${READABLE_WIDTH}px` },
    },
  },
} satisfies Config
