import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useWindowLayout } from '@/theme/useWindowLayout'

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const { isCompact } = useWindowLayout()
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={clsx('w-full max-w-readable gap-2 self-center px-4', isCompact ? 'py-1' : 'py-3')}>
        {children}
      </View>
    </View>
  )
}
