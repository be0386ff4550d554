import type { ReactNode } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type Props = { children: ReactNode; refreshControl?: ScrollViewProps['refreshControl'] }

export function ScrollContent({ children, refreshControl }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      <View className="w-full max-w-readable grow gap-3 self-center p-4">{children}</View>
    </ScrollView>
  )
}
