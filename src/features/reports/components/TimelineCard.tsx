import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { SectionTitle } from '@/components/ui/SectionTitle'
import type { ReportUpdate } from '@/services/api/types'

import { TimelineEntry } from './TimelineEntry'

export function TimelineCard({ updates }: { updates: ReportUpdate[] }): ReactNode {
  return (
    <Card className="gap-4">
      <SectionTitle title="Timeline" />
      <View role="list">
        {updates.map((update, index) => (
          <TimelineEntry key={update.id} update={update} isLast={index === updates.length - 1} />
        ))}
      </View>
    </Card>
  )
}
