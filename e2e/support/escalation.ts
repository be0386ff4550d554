import { APP_URL } from './config'

/** Backdates a report by the escalation delay of 5 minutes. If it is unacknowledged, it escalates within seconds. */
export async function makeReportOverdue(reportId: string): Promise<void> {
  const response = await fetch(`${APP_URL}/make-report-overdue/${reportId}`, { method: 'POST' })
  if (!response.ok) {
    throw new Error(`Backdating reportId=${reportId} returned status=${response.status}`)
  }
}
