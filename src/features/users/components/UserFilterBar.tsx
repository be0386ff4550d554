import { useState, type ReactNode } from 'react'

import { FilterBar } from '@/components/filters/FilterBar'
import { FilterChips } from '@/components/filters/FilterChips'
import { FilterSheet } from '@/components/filters/FilterSheet'
import { SearchField } from '@/components/filters/SearchField'
import { Field } from '@/components/ui/Field'
import { ROLE_CHOICES } from '@/features/auth/roles'

import type { UserFilters } from '../userFilters'
import { USER_STATUS_APPEARANCES, USER_STATUS_CHOICES } from '../userStatuses'

export function UserFilterBar({
  filters,
  onChange,
}: {
  filters: UserFilters
  onChange: (filters: UserFilters) => void
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const setRole = (role: UserFilters['role']): void => onChange({ ...filters, role })
  const setStatus = (status: UserFilters['status']): void => onChange({ ...filters, status })
  return (
    <>
      <FilterBar
        searchField={
          <SearchField
            placeholder="Search users"
            searchTerm={filters.q}
            onSearch={(q) => onChange({ ...filters, q })}
          />
        }
        quickFilter={
          <FilterChips isSingleLine label="Role" options={ROLE_CHOICES} value={filters.role} onChange={setRole} />
        }
        activeFilters={
          filters.status
            ? [{ label: USER_STATUS_APPEARANCES[filters.status].label, onRemove: () => setStatus(undefined) }]
            : []
        }
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet
          closeLabel="Show users"
          onClear={() => onChange({ q: filters.q })}
          onClose={() => setIsSheetOpen(false)}
        >
          <Field label="Role">
            <FilterChips label="Role" options={ROLE_CHOICES} value={filters.role} onChange={setRole} />
          </Field>
          <Field label="Status">
            <FilterChips label="Status" options={USER_STATUS_CHOICES} value={filters.status} onChange={setStatus} />
          </Field>
        </FilterSheet>
      )}
    </>
  )
}
