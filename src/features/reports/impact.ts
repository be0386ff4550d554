import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

import type { Appearance } from '@/components/ui/Pill'
import type { ProductionStatus, Report } from '@/services/api/types'

export const PRODUCTION_STATUSES = ['running', 'reduced', 'stopped'] as const

export const PRODUCTION_APPEARANCES: Record<ProductionStatus, Appearance> = {
  running: { label: 'Running', icon: 'play-circle', tone: 'success' },
  reduced: { label: 'Reduced', icon: 'arrow-down-circle', tone: 'warning' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'stoppage' },
}

type Impact = Pick<
  Report,
  'hasInjuries' | 'productionStatus' | 'expectedRecoveryDate' | 'affectedParts' | 'stockCoverDays'
>

export type ImpactItem = { label: string; value: string }

/** The values that are set. On a timeline entry, these are the ones that it changed. */
export function listImpactChanges(impact: Impact): ImpactItem[] {
  return Object.entries(formatImpact(impact)).flatMap(([label, value]) => (value === null ? [] : { label, value }))
}

/** Every value. An unanswered question reads "Unknown", never "No". */
export function listImpact(impact: Impact): ImpactItem[] {
  return Object.entries(formatImpact(impact)).map(([label, value]) => ({ label, value: value ?? 'Unknown' }))
}

function formatImpact(impact: Impact): Record<string, string | null> {
  const { hasInjuries, productionStatus, expectedRecoveryDate, stockCoverDays } = impact
  const injuriesText = hasInjuries ? 'Yes' : 'No'
  return {
    'Anyone hurt': hasInjuries === null ? null : injuriesText,
    Production: productionStatus && PRODUCTION_APPEARANCES[productionStatus].label,
    'Expected recovery': expectedRecoveryDate && formatRecoveryDate(expectedRecoveryDate),
    'Affected parts': impact.affectedParts,
    'Days of stock': stockCoverDays === null ? null : String(stockCoverDays),
  }
}

export function formatRecoveryDate(isoDate: string): string {
  // parseISO reads a date without a time as local. `new Date` reads it as UTC, which can be the day before.
  return format(parseISO(isoDate), 'd MMM yyyy')
}
