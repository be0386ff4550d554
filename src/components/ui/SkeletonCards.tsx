import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from './Card'

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-xl bg-neutralFill" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-1/2 rounded-full bg-neutralFill" />
              <View className="h-3 w-3/4 rounded-full bg-neutralFill" />
            </View>
            <View className="h-6 w-16 rounded-full bg-neutralFill" />
          </View>
          <View className="h-3 rounded-full bg-neutralFill" />
          <View className="h-3 w-2/3 rounded-full bg-neutralFill" />
        </Card>
      ))}
    </View>
  )
}
