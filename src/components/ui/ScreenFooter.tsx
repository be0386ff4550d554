import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useWindowLayout } from '@/theme/useWindowLayout'

// At a large text size, an error and stacked buttons could otherwise be taller than the window.
const MAX_HEIGHT_FRACTION = 0.65

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const { isCompact } = useWindowLayout()
  const { height } = useWindowDimensions()
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_FRACTION }}
      >
        <View className={clsx('w-full max-w-readable gap-2 self-center px-4', isCompact ? 'py-1' : 'py-3')}>
          {children}
        </View>
      </ScrollView>
    </View>
  )
}
