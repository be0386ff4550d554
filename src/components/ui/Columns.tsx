import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Its columns are side by side where the width allows, and otherwise stacked. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-start gap-3">{children}</View>
}

export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View className="max-w-full grow basis-[350px] gap-3">{children}</View>
}
