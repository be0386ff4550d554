import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonParagraph, SkeletonShape } from '@/components/ui/Skeleton'

export function DocumentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="gap-4">
        <SkeletonShape className="h-6 w-2/3" />
        <SkeletonParagraph lineCount={6} />
        <SkeletonShape className="h-40" />
        <SkeletonParagraph lineCount={3} />
      </Card>
    </Skeleton>
  )
}
