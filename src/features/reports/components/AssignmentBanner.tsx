import type { ReactNode } from 'react'

import { Banner } from '@/components/ui/Banner'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import type { Report } from '@/services/api/types'
import { lowercaseFirstLetter } from '@/utils/text'

export function AssignmentBanner({ report }: { report: Report }): ReactNode {
  const user = useCurrentUser()
  const { formatDateTime } = useDateTimeFormat()

  if (report.assignedAt !== null) {
    const assignee = report.assigneeId === user.id ? 'you' : report.assigneeName
    const tone = report.status === 'closed' ? 'neutral' : 'info'
    return (
      <Banner
        tone={tone}
        icon="person-circle"
        title={`Assigned to ${assignee}`}
        message={`Since ${lowercaseFirstLetter(formatDateTime(report.assignedAt))}.`}
      />
    )
  }
  if (isStaff(user))
    return <Banner tone="error" icon="notifications" title="Not acknowledged" message="Nobody has this yet." />
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="Report sent"
      message="Waiting for the team to acknowledge it."
    />
  )
}
