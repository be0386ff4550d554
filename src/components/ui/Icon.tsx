import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons'
import type { ReactNode } from 'react'

import type { ColorName } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export type IconName = IoniconsIconName

type Props = { name: IconName; size?: number; color?: ColorName }

export function Icon({ name, size = 20, color = 'textMuted' }: Props): ReactNode {
  const colors = useColors()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
