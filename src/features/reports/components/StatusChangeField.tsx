import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'

import { ChoiceTiles, createChoices, type Choice } from '@/components/ui/ChoiceTiles'
import { Field } from '@/components/ui/Field'
import type { Report, ReportStatus } from '@/services/api/types'
import type { UpdateDraftValues } from '@/storage/draft'

import { STATUS_APPEARANCES } from '../appearances'

const NO_CHANGE: Choice<null> = { value: null, label: 'No change', icon: 'remove-circle-outline', tone: 'neutral' }

const CLOSED_REPORT_APPEARANCES: typeof STATUS_APPEARANCES = {
  ...STATUS_APPEARANCES,
  in_progress: { label: 'Reopen', icon: 'refresh-circle', tone: 'warning' },
}

export function StatusChangeField({
  control,
  report,
}: {
  control: Control<UpdateDraftValues>
  report: Report
}): ReactNode {
  const { value, onChange } = useController({ control, name: 'statusChange', rules: { deps: 'note' } }).field
  const appearances = report.status === 'closed' ? CLOSED_REPORT_APPEARANCES : STATUS_APPEARANCES
  if (report.allowedStatuses.length === 0) return null
  return (
    <Field label="Status">
      <ChoiceTiles<ReportStatus | null>
        label="Status"
        choices={[NO_CHANGE, ...createChoices(report.allowedStatuses, appearances)]}
        value={value?.toStatus ?? null}
        onChange={(toStatus) => onChange(toStatus && { fromStatus: report.status, toStatus })}
      />
    </Field>
  )
}
