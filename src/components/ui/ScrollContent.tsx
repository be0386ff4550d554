import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type Props = { children: ReactNode; isWide?: boolean; refreshControl?: ScrollViewProps['refreshControl'] }

export function ScrollContent({ children, isWide = false, refreshControl }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    // A sheet that is rendered in here needs the first tap too, while its keyboard is open.
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className={clsx('w-full grow gap-3 self-center p-4', isWide ? 'max-w-5xl' : 'max-w-readable')}>
        {children}
      </View>
    </ScrollView>
  )
}
