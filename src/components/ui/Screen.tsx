import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

export type ScreenProps = ScreenHeaderProps & { children: ReactNode; footer?: ReactNode }

export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps} />
      <View className="flex-1" style={{ marginLeft: insets.left, marginRight: insets.right }}>
        {children}
      </View>
      {footer}
    </View>
  )
}
