import type { ReactNode } from 'react'

import { CallButton } from '@/components/feedback/CallButton'
import { useAppSelector } from '@/store/hooks'

import { selectDutyPhoneNumber } from './dutyPhoneSlice'

type Props = { label?: string; className?: string }

/** Renders nothing unless the operator has set a number. */
export function DutyPhoneButton({ label = 'Call the monitoring team', className }: Props): ReactNode {
  const phoneNumber = useAppSelector(selectDutyPhoneNumber)
  return phoneNumber ? <CallButton label={label} phoneNumber={phoneNumber} className={className} /> : null
}
