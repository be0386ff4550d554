import type { Destination } from '@/store/destinationSlice'

const REPORT_LINK = /^flareline:\/{2,3}reports\/([\w-]+)/i

export function parseLink(url: string): Destination | null {
  const reportId = REPORT_LINK.exec(url)?.[1]?.toLowerCase()
  return reportId ? { screen: 'report', reportId } : null
}
