import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Pill } from '@/components/ui/Pill'
import type { ReportSummary } from '@/services/api/types'

import { PRODUCTION_APPEARANCES } from '../impact'

type Props = { report: ReportSummary; showsAcknowledgement?: boolean }

export function ReportFlags({ report, showsAcknowledgement = false }: Props): ReactNode {
  const isStopped = report.productionStatus === 'stopped'
  const isUnacknowledged = showsAcknowledgement && report.acknowledgedAt === null
  if (!report.hasInjuries && !isStopped && !isUnacknowledged) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {report.hasInjuries && <Pill label="Injuries" icon="bandage" tone="error" />}
      {isStopped && <Pill {...PRODUCTION_APPEARANCES.stopped} label="Production stopped" />}
      {isUnacknowledged && <Pill label="Not acknowledged" icon="notifications" tone="neutral" />}
    </View>
  )
}
