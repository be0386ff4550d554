import type { ReactNode } from 'react'

import { CardHeading } from '@/components/ui/CardHeading'
import { IconBadge } from '@/components/ui/IconBadge'
import { Pill } from '@/components/ui/Pill'
import type { ReportSummary } from '@/services/api/types'

import { STATUS_APPEARANCES, TYPE_APPEARANCES } from '../appearances'

type Props = { report: ReportSummary; subtitle: string; subtitleLineCount?: number }

export function ReportHeading({ report, ...subtitleProps }: Props): ReactNode {
  const { label, icon, tone } = TYPE_APPEARANCES[report.type]
  return (
    <CardHeading
      leading={<IconBadge icon={icon} tone={tone} />}
      title={label}
      trailing={<Pill {...STATUS_APPEARANCES[report.status]} />}
      {...subtitleProps}
    />
  )
}
