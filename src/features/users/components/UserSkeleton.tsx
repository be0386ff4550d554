import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonHeadings } from '@/components/ui/Skeleton'

export function UserSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="py-8">
        <SkeletonHeadings />
      </Card>
      <Card className="gap-4">
        <SkeletonHeadings count={3} />
      </Card>
      <Card className="gap-4">
        <SkeletonHeadings count={4} />
      </Card>
    </Skeleton>
  )
}
