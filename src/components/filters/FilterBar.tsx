import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import { HorizontalScroll } from './HorizontalScroll'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'

export type ActiveFilter = { label: string; onRemove: () => void }

type Props = {
  searchField: ReactNode
  /** The most used filters, which are always at hand. */
  quickFilter: ReactNode
  /** The filters in effect that `quickFilter` does not show. */
  activeFilters: ActiveFilter[]
  onOpenFilters: () => void
}

export function FilterBar({ searchField, quickFilter, activeFilters, onOpenFilters }: Props): ReactNode {
  const { isCompact } = useWindowLayout()
  return (
    <View className={isCompact ? 'max-w-full self-center pb-1 pt-2' : 'w-full max-w-readable self-center pb-1 pt-4'}>
      <View className={isCompact ? 'flex-row items-center' : 'gap-2'}>
        <View className={clsx('flex-row gap-2', isCompact ? 'w-64 pl-4' : 'px-4')}>
          <View className="flex-1">{searchField}</View>
          <Pressable
            role="button"
            aria-label="Filters"
            onPress={onOpenFilters}
            className="w-[52px] items-center justify-center rounded-2xl border border-borderStrong bg-surface active:opacity-75"
          >
            <Icon name="options-outline" size={22} color="textPrimary" />
          </Pressable>
        </View>
        <HorizontalScroll contentClassName="grow px-4">
          <View className={isCompact ? 'flex-row items-center gap-2' : 'grow gap-1'}>{quickFilter}</View>
        </HorizontalScroll>
      </View>
      <HorizontalScroll contentClassName="gap-2 px-4">
        {activeFilters.map(({ label, onRemove }, index) => (
          <Chip
            key={index}
            role="button"
            aria-label={`Remove filter ${label}`}
            label={label}
            isSelected
            trailingIcon="close"
            onPress={onRemove}
          />
        ))}
      </HorizontalScroll>
    </View>
  )
}
