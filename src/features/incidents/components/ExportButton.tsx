import { useState, type ReactNode } from 'react'

import { ActionSheet } from '@/components/feedback/ActionSheet'
import { IconButton } from '@/components/ui/IconButton'
import { EXPORT_MAX_ROWS } from '@/config/limits'
import type { ReportFilters } from '@/features/reports/reportFilters'
import { useAppDispatch } from '@/store/hooks'

import { exportIncidents } from '../exportIncidents'

export function ExportButton({ filters }: { filters: ReportFilters }): ReactNode {
  const dispatch = useAppDispatch()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <IconButton icon="download-outline" label="Export" color="onBrand" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title="Export this list"
          message={`The workbook holds every incident that fits your search and filters. You can export up to ${EXPORT_MAX_ROWS.toLocaleString('en')} at a time.`}
          confirmLabel="Export to Excel"
          action={() => dispatch(exportIncidents(filters))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
