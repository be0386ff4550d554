import { DefaultTheme, type Theme } from '@react-navigation/native'

import { COLORS } from './tokens'
import { useColors } from './useColors'

export function useNavigationTheme(): Theme {
  const colors = useColors()
  return {
    dark: colors === COLORS.dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brandText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.brand,
    },
  }
}
