import { useColorScheme } from 'react-native'

import { COLORS, type Colors } from './tokens'

/** For props that take a color value. Prefer NativeWind classes elsewhere. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light
}
