import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { CallButton } from '@/components/feedback/CallButton'
import { Card } from '@/components/ui/Card'
import { IconText } from '@/components/ui/IconText'
import { AttachmentList } from '@/features/attachments/components/AttachmentList'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import type { Report } from '@/services/api/types'

import { ImpactList } from './ImpactList'
import { listImpact, listImpactChanges } from '../impact'
import { ReportFlags } from './ReportFlags'
import { ReportHeading } from './ReportHeading'

export function ReportOverviewCard({ report }: { report: Report }): ReactNode {
  const { formatDateTime } = useDateTimeFormat()
  const phoneNumber = isStaff(useCurrentUser()) ? report.supplierPhoneNumber : null
  const answeredItems = listImpactChanges(report)
  const unknownLabels = listImpact(report)
    .map(({ label }) => label)
    .filter((label) => !answeredItems.some((item) => item.label === label))
  return (
    <Card className="gap-3">
      <ReportHeading report={report} subtitle={report.companyName} />
      <ReportFlags report={report} />
      <Text selectable className="text-body text-textPrimary">
        {report.description}
      </Text>
      <View className="gap-2">
        {report.location !== '' && <IconText icon="location-outline" text={report.location} />}
        <IconText icon="time-outline" text={formatDateTime(report.occurredAt)} />
        <IconText icon="person-outline" text={`Reported by ${report.supplierName}`} />
      </View>
      {phoneNumber !== null && <CallButton label="Call the reporter" phoneNumber={phoneNumber} />}
      <AttachmentList attachments={report.attachments} />
      <ImpactList items={answeredItems} unknownLabels={unknownLabels} />
    </Card>
  )
}
