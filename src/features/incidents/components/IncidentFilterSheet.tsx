import type { ReactNode } from 'react'

import { FilterChips } from '@/components/filters/FilterChips'
import { FilterSheet } from '@/components/filters/FilterSheet'
import { Field } from '@/components/ui/Field'
import { TYPE_CHOICES } from '@/features/reports/appearances'

import { DERIVED_STATUS_OPTIONS, STATUS_OPTIONS, type FilterProps } from '../filterOptions'
import { SupplierFilter } from './SupplierFilter'

export function IncidentFilterSheet({ filters, onChange, onClose }: FilterProps & { onClose: () => void }): ReactNode {
  return (
    <FilterSheet closeLabel="Show incidents" onClear={() => onChange({ q: filters.q })} onClose={onClose}>
      <Field label="Status">
        <FilterChips
          label="Status"
          options={[...STATUS_OPTIONS, ...DERIVED_STATUS_OPTIONS]}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </Field>
      <Field label="Type">
        <FilterChips
          label="Type"
          options={TYPE_CHOICES}
          value={filters.type}
          onChange={(type) => onChange({ ...filters, type })}
        />
      </Field>
      <SupplierFilter supplier={filters.supplier} onChange={(supplier) => onChange({ ...filters, supplier })} />
    </FilterSheet>
  )
}
