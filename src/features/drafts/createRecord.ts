import { generatedApi } from '@/services/api/generated'
import { assertResponseField } from '@/services/api/httpClient'
import { getChangedReportTags } from '@/services/api/reportTags'
import type { Draft, ReplyDraft, ReportDraft, UpdateDraft } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'
import { parseWholeNumber } from '@/utils/text'

const recordsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    createReport: { invalidatesTags: ['ReportList'] },
    createUpdate: { invalidatesTags: getChangedReportTags },
    createReply: { invalidatesTags: getChangedReportTags },
  },
})

/** Stores the draft on the server with the attachments that have been uploaded. */
export function createRecord(draft: Draft): AppThunk {
  const attachmentPaths = draft.attachments.flatMap(({ uploadedPath }) => uploadedPath ?? [])
  switch (draft.kind) {
    case 'report':
      return createReport(draft, attachmentPaths)
    case 'update':
      return createUpdate(draft, attachmentPaths)
    case 'reply':
      return createReply(draft, attachmentPaths)
  }
}

function createReport({ recordId, values }: ReportDraft, attachmentPaths: string[]): AppThunk {
  return async (dispatch) => {
    if (values.type === null) throw new Error(`The draft with recordId=${recordId} has no type`)
    const createReportRequest = { ...values, type: values.type, id: recordId, attachmentPaths }
    const report = await dispatch(recordsApi.endpoints.createReport.initiate({ createReportRequest })).unwrap()
    assertResponseField(report, 'reference')
    // The detail screen can then show the report without another round trip.
    dispatch(
      recordsApi.util.upsertQueryEntries([{ endpointName: 'getReport', arg: { reportId: report.id }, value: report }]),
    )
  }
}

function createUpdate({ recordId, reportId, values }: UpdateDraft, attachmentPaths: string[]): AppThunk {
  return async (dispatch) => {
    const { statusChange, ...texts } = values
    const createUpdateRequest = { ...texts, ...statusChange, id: recordId, attachmentPaths }
    const update = await dispatch(
      recordsApi.endpoints.createUpdate.initiate({ reportId, createUpdateRequest }),
    ).unwrap()
    assertResponseField(update, 'reportId')
  }
}

function createReply({ recordId, reportId, values }: ReplyDraft, attachmentPaths: string[]): AppThunk {
  return async (dispatch) => {
    const createReplyRequest = {
      ...values,
      stockCoverDays: parseWholeNumber(values.stockCoverDays),
      id: recordId,
      attachmentPaths,
    }
    const reply = await dispatch(recordsApi.endpoints.createReply.initiate({ reportId, createReplyRequest })).unwrap()
    assertResponseField(reply, 'reportId')
  }
}
