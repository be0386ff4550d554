import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

/** A main button above the one that declines it. A short window puts them side by side. */
export function DecisionButtons({ children }: { children: ReactNode }): ReactNode {
  const { isCompact } = useWindowLayout()
  return <View className={isCompact ? 'flex-row-reverse flex-wrap gap-2' : 'gap-1'}>{children}</View>
}
