import { useState, type ReactNode } from 'react'

import { FilterBar, type ActiveFilter } from '@/components/filters/FilterBar'
import { FilterChips } from '@/components/filters/FilterChips'
import { SearchField } from '@/components/filters/SearchField'
import { TYPE_APPEARANCES } from '@/features/reports/appearances'

import { TriageToggles } from './TriageToggles'
import { DERIVED_STATUS_OPTIONS, STATUS_OPTIONS, type FilterProps } from '../filterOptions'
import { IncidentFilterSheet } from './IncidentFilterSheet'

export function IncidentFilterBar({ filters, onChange }: FilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <FilterBar
        searchField={
          <SearchField
            placeholder="Search incidents"
            searchTerm={filters.q}
            onSearch={(q) => onChange({ ...filters, q })}
          />
        }
        quickFilter={
          <>
            <TriageToggles filters={filters} onChange={onChange} />
            <FilterChips
              isSingleLine
              label="Status"
              options={STATUS_OPTIONS}
              value={filters.status}
              onChange={(status) => onChange({ ...filters, status })}
            />
          </>
        }
        activeFilters={listActiveFilters({ filters, onChange })}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <IncidentFilterSheet filters={filters} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}

function listActiveFilters({ filters, onChange }: FilterProps): ActiveFilter[] {
  const labelsByName = {
    status: DERIVED_STATUS_OPTIONS.find(({ value }) => value === filters.status)?.label,
    type: filters.type && TYPE_APPEARANCES[filters.type].label,
    supplier: filters.supplier,
  }
  return Object.entries(labelsByName).flatMap(([name, label]) =>
    label ? { label, onRemove: () => onChange({ ...filters, [name]: undefined }) } : [],
  )
}
