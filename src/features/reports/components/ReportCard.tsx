import { memo, type ReactNode } from 'react'
import { Text } from 'react-native'
import { shallowEqual } from 'react-redux'

import { PressableCard } from '@/components/ui/Card'
import { CardFooter } from '@/components/ui/CardFooter'
import { RelativeTime } from '@/components/ui/RelativeTime'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import type { ReportSummary } from '@/services/api/types'
import { joinDetails } from '@/utils/text'

import { ReportFlags } from './ReportFlags'
import { ReportHeading } from './ReportHeading'

type Props = { report: ReportSummary; isSelected?: boolean; onPress: (reportId: string) => void }

/** Staff scan by company and age. A supplier recognizes a report by its description and looks for news. */
export const ReportCard = memo(function ReportCard({ report, isSelected, onPress }: Props): ReactNode {
  const isStaffView = isStaff(useCurrentUser())
  return (
    <PressableCard isSelected={isSelected} onPress={() => onPress(report.id)} className="gap-3">
      <ReportHeading
        report={report}
        subtitle={isStaffView ? report.companyName : report.location}
        subtitleLineCount={1}
      />
      {isStaffView ? (
        <ReportFlags report={report} showsAcknowledgement />
      ) : (
        <Text numberOfLines={2} className="text-secondary text-textPrimary">
          {report.description}
        </Text>
      )}
      <CardFooter text={isStaffView ? joinDetails(report.reference, report.location) : report.reference}>
        {isStaffView ? (
          <RelativeTime instant={report.createdAt} />
        ) : (
          <RelativeTime instant={report.updatedAt} prefix="Updated " />
        )}
      </CardFooter>
    </PressableCard>
  )
}, arePropsEqual)

// A new report shifts the others, so a refetch gives every row a new object with the same content.
function arePropsEqual({ report: previousReport, ...previous }: Props, { report, ...next }: Props): boolean {
  return shallowEqual(previousReport, report) && shallowEqual(previous, next)
}
