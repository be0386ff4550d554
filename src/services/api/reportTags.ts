type ReportTags = ['ReportList', { type: 'Report'; id: string }]

/** The cache tags that a change to one report makes stale. */
export function getReportTags(reportId: string): ReportTags {
  return ['ReportList', { type: 'Report', id: reportId }]
}

/** An `invalidatesTags` callback. It also applies after an error, because a conflict means that the report changed. */
export function getChangedReportTags(
  _result: unknown,
  _error: unknown,
  { reportId }: { reportId: string },
): ReportTags {
  return getReportTags(reportId)
}
