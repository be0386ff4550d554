import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonParagraph, SkeletonShape } from '@/components/ui/Skeleton'

export function OverviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-3">
        {Array.from({ length: 2 }, (_, index) => (
          <Card key={index} className="flex-1 gap-3">
            <SkeletonShape className="h-7 w-1/2" />
            <SkeletonParagraph lineCount={1} />
          </Card>
        ))}
      </View>
      <Card className="gap-5">
        <SkeletonShape className="h-4 w-1/2" />
        {Array.from({ length: 8 }, (_, index) => (
          <SkeletonShape key={index} className="ml-14 mr-9 h-6" />
        ))}
      </Card>
    </Skeleton>
  )
}
