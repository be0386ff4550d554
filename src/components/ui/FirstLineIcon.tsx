import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import type { ColorName } from '@/theme/tokens'

import { Icon, type IconName } from './Icon'

const LINE_HEIGHT = 19

/** Stays centered on the first line of the small text beside it, at any font scale. */
export function FirstLineIcon({ name, color }: { name: IconName; color?: ColorName }): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
      <Icon name={name} size={17} color={color} />
    </View>
  )
}
