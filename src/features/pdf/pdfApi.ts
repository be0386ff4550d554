import { fileApi } from '@/features/attachments/fileApi'
import { runQueryThunk } from '@/services/api/runQueryThunk'
import type { Report } from '@/services/api/types'

import { generateReportPdf, type ReportPdf } from './generateReportPdf'

const pdfApi = fileApi.injectEndpoints({
  endpoints: (build) => ({
    getReportPdf: build.query<ReportPdf, Report>({
      queryFn: (report, api) => runQueryThunk(api, generateReportPdf(report)),
      // The result holds every photo as text.
      keepUnusedDataFor: 0,
    }),
  }),
})

export const { useGetReportPdfQuery } = pdfApi
