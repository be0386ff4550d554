import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import type { FilterProps } from '../filterOptions'

const TRIAGE_FILTERS = [
  { name: 'isUnacknowledged', label: 'Unacknowledged' },
  { name: 'hasInjuries', label: 'Injuries' },
  { name: 'isProductionStopped', label: 'Stopped' },
  { name: 'isAssignedToMe', label: 'Mine' },
] as const

/** Joined segments need less width than chips, so all four fit on a small phone. Any number can be on. */
export function TriageToggles({ filters, onChange }: FilterProps): ReactNode {
  const { isCompact } = useWindowLayout()
  return (
    <View className="flex-row overflow-hidden rounded-2xl border border-borderStrong">
      {TRIAGE_FILTERS.map(({ name, label }, index) => {
        const isSelected = filters[name] === true
        return (
          <Pressable
            key={name}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : true })}
            className={clsx(
              'min-h-11 min-w-11 grow items-center justify-center border-borderStrong active:opacity-75',
              isCompact ? 'px-2.5' : 'px-1',
              isSelected ? 'bg-brand' : 'bg-surface',
              index > 0 && 'border-l',
            )}
          >
            <Text className={clsx('text-caption font-semibold', isSelected ? 'text-onBrand' : 'text-textPrimary')}>
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
