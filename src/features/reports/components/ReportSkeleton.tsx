import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Column, Columns } from '@/components/ui/Columns'
import { Skeleton, SkeletonHeadings, SkeletonParagraph, SkeletonShape } from '@/components/ui/Skeleton'

export function ReportSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Columns>
        <Column>
          <SkeletonShape className="h-10" />
          <Card className="gap-4">
            <SkeletonHeadings />
            <SkeletonParagraph lineCount={3} />
            <SkeletonShape className="h-20" />
          </Card>
        </Column>
        <Column>
          <Card className="gap-4">
            <SkeletonShape className="h-4 w-24" />
            <SkeletonHeadings count={3} />
          </Card>
        </Column>
      </Columns>
    </Skeleton>
  )
}
