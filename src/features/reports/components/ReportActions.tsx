import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { Report } from '@/services/api/types'

import { reportsApi } from '../reportsApi'

export function ReportActions({ report }: { report: Report }): ReactNode {
  const Actions = isStaff(useCurrentUser()) ? StaffActions : SupplierActions
  return (
    <ScreenFooter>
      <Actions report={report} />
    </ScreenFooter>
  )
}

function SupplierActions({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation()
  const isClosed = report.status === 'closed'
  return (
    <Button
      label={isClosed ? 'Add files' : 'Reply'}
      icon={isClosed ? 'attach' : 'chatbubble-outline'}
      variant={isClosed ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('Reply', { reportId: report.id })}
    />
  )
}

function StaffActions({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation()
  const user = useCurrentUser()
  const { id: reportId, assigneeId } = report
  const [acknowledgeReport] = reportsApi.useAcknowledgeReportMutation()
  const acknowledge = useAsyncAction(() =>
    acknowledgeReport({ reportId, acknowledgeReportRequest: { expectedAssigneeId: assigneeId } }).unwrap(),
  )
  const isClosed = report.status === 'closed'
  const isAssigned = assigneeId !== null
  const acknowledgeProps = { isLoading: acknowledge.isRunning, onPress: acknowledge.run, className: 'grow' }
  return (
    <>
      <ErrorBanner error={acknowledge.error} />
      <ButtonRow>
        {/* Not where Acknowledge was, so that a tap just after a colleague's does not take the report from them. */}
        {!isClosed && isAssigned && assigneeId !== user.id && (
          <Button label="Take over" variant="secondary" {...acknowledgeProps} />
        )}
        <Button
          label="Post update"
          variant={isAssigned && !isClosed ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('PostUpdate', { reportId })}
          className="grow"
        />
        {!isClosed && !isAssigned && <Button label="Acknowledge" {...acknowledgeProps} />}
        {isClosed && (
          <Button label="Generate PDF" onPress={() => navigation.navigate('PdfPreview', { report })} className="grow" />
        )}
      </ButtonRow>
    </>
  )
}
