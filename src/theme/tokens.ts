const lightColors = {
  brand: '#C62F1E',
  brandStrong: '#9F2315',
  onBrand: '#FFFFFF',
  header: '#C62F1E',
  brandText: '#B42918',
  brandTint: '#FCEDEA',
  switchOn: '#15803D',
  accent: '#F4D46A',
  onAccent: '#5C1A0E',
  background: '#F6F5F4',
  surface: '#FFFFFF',
  surfaceMuted: '#FAFAF9',
  border: '#E7E5E4',
  borderStrong: '#D6D3D1',
  textPrimary: '#1C1917',
  textSecondary: '#57534E',
  textMuted: '#6F6862',
  errorText: '#991B1B',
  errorFill: '#FEE2E2',
  warningText: '#854D0E',
  warningFill: '#FEF3C7',
  successText: '#166534',
  successFill: '#DCFCE7',
  infoText: '#1D4ED8',
  infoFill: '#DBEAFE',
  neutralText: '#57534E',
  neutralFill: '#EFEDEB',
  fireText: '#B43C0B',
  fireFill: '#FFEDD5',
  stoppageText: '#6D28D9',
  stoppageFill: '#EDE9FE',
  safetyText: '#0F766E',
  safetyFill: '#CCFBF1',
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>

const darkColors: Colors = {
  ...lightColors,
  header: '#7F1D12',
  brandText: '#FF9484',
  brandTint: '#3B1A15',
  background: '#0F0E0D',
  surface: '#1C1A19',
  surfaceMuted: '#262322',
  border: '#302C2A',
  borderStrong: '#49433F',
  textPrimary: '#F5F5F4',
  textSecondary: '#C9C4BF',
  textMuted: '#A8A29E',
  errorText: '#FCA5A5',
  errorFill: '#451515',
  warningText: '#FCD34D',
  warningFill: '#3F2D08',
  successText: '#86EFAC',
  successFill: '#10321D',
  infoText: '#93C5FD',
  infoFill: '#14284D',
  neutralText: '#C9C4BF',
  neutralFill: '#2B2826',
  fireText: '#FDBA74',
  fireFill: '#43210C',
  stoppageText: '#C4B5FD',
  stoppageFill: '#2C1F55',
  safetyText: '#5EEAD4',
  safetyFill: '#0C332F',
}

export const COLORS = { light: lightColors, dark: darkColors }

/** Names a pair of colors: `${tone}Text` on `${tone}Fill`. */
export type Tone = 'error' | 'warning' | 'success' | 'info' | 'neutral' | 'fire' | 'stoppage' | 'safety'

/** Each value is [font size, line height]. */
export const FONT_SIZES: Record<string, [string, string]> = {
  wordmark: ['30px', '38px'],
  count: ['26px', '32px'],
  title: ['20px', '27px'],
  heading: ['17px', '23px'],
  control: ['16px', '22px'],
  body: ['15px', '22px'],
  secondary: ['14px', '20px'],
  caption: ['13px', '18px'],
  pill: ['12px', '16px'],
}

export const READABLE_WIDTH = 640

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(28, 25, 23, 0.06)' },
  tabBar: { boxShadow: '0 -2px 10px rgba(28, 25, 23, 0.08)' },
  overlay: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)' },
  brand: { boxShadow: '0 6px 16px rgba(198, 47, 30, 0.35)' },
}
