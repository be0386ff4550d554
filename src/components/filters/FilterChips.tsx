import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '../ui/Chip'

export type FilterOption<Value> = { value: Value; label: string }

type Props<Value> = {
  label: string
  options: FilterOption<Value>[]
  /** Undefined selects "All". */
  value: Value | undefined
  onChange: (value: Value | undefined) => void
  isSingleLine?: boolean
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  isSingleLine = false,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row gap-x-2', !isSingleLine && 'flex-wrap')}>
      {[{ value: undefined, label: 'All' }, ...options].map((option) => (
        <Chip
          key={option.value ?? ''}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
