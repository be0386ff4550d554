import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useColors } from '@/theme/useColors'

/** Fills its parent, which clips it with `overflow-hidden`. */
export function BrandGradient(): ReactNode {
  const colors = useColors()
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandStrong]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
