import type { ReactNode } from 'react'

import { CallButton } from '@/components/feedback/CallButton'
import { useAppSelector } from '@/store/hooks'

import { selectDutyPhoneNumber } from './dutyPhoneSlice'

/** Renders nothing unless the operator has set a number. */
export function DutyPhoneButton(): ReactNode {
  const phoneNumber = useAppSelector(selectDutyPhoneNumber)
  return phoneNumber ? <CallButton label="Call the monitoring team" phoneNumber={phoneNumber} /> : null
}
