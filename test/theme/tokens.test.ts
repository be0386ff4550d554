import { COLORS, type ColorName } from '@/theme/tokens'

const TONES = ['error', 'warning', 'success', 'info', 'neutral', 'fire', 'stoppage', 'safety'] as const
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textMuted', 'brandText', 'errorText'] as const
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted', 'brandTint'] as const

const COLOR_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Fill`] as const),
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface] as const)),
  ['onBrand', 'brand'],
  ['onBrand', 'brandStrong'],
  ['onBrand', 'header'],
  ['onAccent', 'accent'],
]

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  }, 0)
}

describe.each(Object.entries(COLORS))('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[surface])]

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5)
  })
})
