import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { Page } from '@/services/api/types'

import { FilterChips, type FilterOption } from './FilterChips'
import { HorizontalScroll } from './HorizontalScroll'
import { SearchField, type SearchFieldProps } from './SearchField'
import { ErrorBanner } from '../feedback/ErrorBanner'
import type { QueryState } from '../feedback/queryState'
import { Field } from '../ui/Field'

export const SUGGESTION_COUNT = 4

type Props<Item> = SearchFieldProps & {
  label: string
  query: QueryState<Page<Item>> & { data?: Page<Item>; isFetching: boolean }
  createOption: (item: Item) => FilterOption<string>
  selectedOption: FilterOption<string> | undefined
  onChange: (option: FilterOption<string> | undefined) => void
}

/** Chooses all or one of a long list. The server searches it, so only a few chips show at a time. */
export function SearchableChips<Item>({
  label,
  query,
  createOption,
  selectedOption,
  onChange,
  ...searchProps
}: Props<Item>): ReactNode {
  const options = query.data?.items.map(createOption) ?? []
  if (selectedOption && !options.some(({ value }) => value === selectedOption.value)) options.unshift(selectedOption)
  const moreResultsHint = query.data?.nextCursor ? 'Search to find others' : undefined
  return (
    <Field label={label} hint={query.isFetching ? 'Searching…' : moreResultsHint}>
      <SearchField {...searchProps} />
      <ErrorBanner error={query.error} action={{ label: 'Retry', onPress: query.refetch }} />
      {/* The margin cancels the sheet's padding, so that the chips scroll to its edges. */}
      <View className="-mx-5">
        <HorizontalScroll contentClassName="px-5">
          <FilterChips
            isSingleLine
            label={label}
            options={options}
            value={selectedOption?.value}
            onChange={(value) => onChange(options.find((option) => option.value === value))}
          />
        </HorizontalScroll>
      </View>
      {query.data?.items.length === 0 && <Text className="text-caption text-textMuted">Nothing found.</Text>}
    </Field>
  )
}
