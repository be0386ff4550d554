import { useState, type ReactNode } from 'react'
import { Text } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { FilterChips } from '@/components/filters/FilterChips'
import { SearchField } from '@/components/filters/SearchField'
import { Field } from '@/components/ui/Field'
import { reportsApi } from '@/features/reports/reportsApi'

const SUGGESTION_COUNT = 5

type Props = { supplier: string | undefined; onChange: (supplier: string | undefined) => void }

/** The server searches the companies, so the sheet stays the same size with thousands of them. */
export function SupplierFilter({ supplier, onChange }: Props): ReactNode {
  const [searchTerm, setSearchTerm] = useState<string>()
  const { data, error, isFetching, refetch } = reportsApi.useListCompaniesQuery({
    q: searchTerm,
    limit: SUGGESTION_COUNT,
  })
  const names = new Set(data?.items.map(({ name }) => name))
  if (supplier !== undefined) names.add(supplier)
  const moreResultsHint = data?.nextCursor ? 'Search to find others' : undefined
  return (
    <Field label="Supplier" hint={isFetching ? 'Searching…' : moreResultsHint}>
      <SearchField placeholder="Search suppliers" searchTerm={searchTerm} onSearch={setSearchTerm} />
      <ErrorBanner error={error} action={{ label: 'Retry', onPress: refetch }} />
      <FilterChips
        label="Supplier"
        options={[...names].map((name) => ({ value: name, label: name }))}
        value={supplier}
        onChange={onChange}
      />
      {data?.items.length === 0 && (
        <Text className="text-caption text-textMuted">No matching supplier has filed a report.</Text>
      )}
    </Field>
  )
}
