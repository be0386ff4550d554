import { format } from 'date-fns/format'

import { downloadFile } from '@/features/attachments/downloadFile'
import { XLSX_MIME_TYPE } from '@/features/attachments/fileTypes'
import { toListParams, type ReportFilters } from '@/features/reports/reportFilters'
import type { ExportReportsApiArg } from '@/services/api/generated'
import { AppError, getErrorCode } from '@/services/AppError'
import { getDayStart, getServerTime } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'
import { getTimeZone } from '@/utils/time'

/** Downloads the filtered list as a workbook, and opens the share sheet. */
export function exportIncidents(filters: ReportFilters): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const params: ExportReportsApiArg = { ...toListParams(filters, dispatch(getDayStart())), timeZone: getTimeZone() }
    const fileName = `Incidents ${format(dispatch(getServerTime()), 'yyyy-MM-dd')}.xlsx`
    const uri = await dispatch(
      downloadFile({ url: '/reports/export', params, localPath: `exports/${fileName}` }),
    ).catch((error: unknown) => {
      // A download reports only its status. The filters are valid, so a 422 is the row limit.
      if (getErrorCode(error) !== 'validation_error') throw error
      throw new AppError({ code: 'export_too_large', message: String(error) })
    })
    await services.fileViewer.shareFile({ uri, fileName, mimeType: XLSX_MIME_TYPE })
  }
}
