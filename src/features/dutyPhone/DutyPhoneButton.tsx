import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'

import { CallButton } from '@/components/feedback/CallButton'
import { useAppSelector } from '@/store/hooks'

import { selectDutyPhoneNumber } from './dutyPhoneSlice'

// On a narrower window, the full label would not fit in one row with Submit.
const FULL_LABEL_MIN_WIDTH = 380

/** Renders nothing unless the operator has set a number. */
export function DutyPhoneButton({ className }: { className?: string }): ReactNode {
  const phoneNumber = useAppSelector(selectDutyPhoneNumber)
  const label = useWindowDimensions().width >= FULL_LABEL_MIN_WIDTH ? 'Call the monitoring team' : 'Call the team'
  return phoneNumber ? <CallButton label={label} phoneNumber={phoneNumber} className={className} /> : null
}
