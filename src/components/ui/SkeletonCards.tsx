import type { ReactNode } from 'react'

import { Card } from './Card'
import { Skeleton, SkeletonHeadings, SkeletonParagraph } from './Skeleton'

export function SkeletonCards({ count }: { count: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-4">
          <SkeletonHeadings />
          <SkeletonParagraph lineCount={2} />
        </Card>
      ))}
    </Skeleton>
  )
}
