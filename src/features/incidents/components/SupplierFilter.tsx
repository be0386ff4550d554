import { useState, type ReactNode } from 'react'

import { SearchableChips, SUGGESTION_COUNT } from '@/components/filters/SearchableChips'
import { reportsApi } from '@/features/reports/reportsApi'

type Props = { supplier: string | undefined; onChange: (supplier: string | undefined) => void }

export function SupplierFilter({ supplier, onChange }: Props): ReactNode {
  const [searchTerm, setSearchTerm] = useState<string>()
  const query = reportsApi.useListCompaniesQuery({ q: searchTerm, limit: SUGGESTION_COUNT })
  return (
    <SearchableChips
      label="Supplier"
      placeholder="Search suppliers"
      searchTerm={searchTerm}
      onSearch={setSearchTerm}
      query={query}
      createOption={({ name }) => ({ value: name, label: name })}
      selectedOption={supplier === undefined ? undefined : { value: supplier, label: supplier }}
      onChange={(option) => onChange(option?.value)}
    />
  )
}
