import type { ReactNode } from 'react'
import { View } from 'react-native'

/** A button that does not fit moves to the next line. Buttons with the `grow` class fill their line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>
}
