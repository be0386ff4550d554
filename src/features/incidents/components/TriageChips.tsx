import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/ui/Chip'

import type { FilterProps } from '../filterOptions'

const TRIAGE_FILTERS = [
  { name: 'isUnacknowledged', label: 'Unacknowledged' },
  { name: 'hasInjuries', label: 'Injuries' },
  { name: 'isProductionStopped', label: 'Production stopped' },
  { name: 'isAssignedToMe', label: 'Assigned to me' },
] as const

export function TriageChips({ filters, onChange }: FilterProps): ReactNode {
  return (
    <View className="flex-row gap-x-2">
      {TRIAGE_FILTERS.map(({ name, label }) => {
        const isSelected = filters[name] === true
        return (
          <Chip
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : true })}
          />
        )
      })}
    </View>
  )
}
