import type { ReactNode } from 'react'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { Banner } from '@/components/ui/Banner'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import type { AppScreenProps } from '@/navigation/types'
import { useServices } from '@/services/AppServices'

import { DocumentSkeleton } from '../components/DocumentSkeleton'
import { PdfActions } from '../components/PdfActions'
import { useGetReportPdfQuery } from '../pdfApi'

export function PdfPreviewScreen({ navigation, route }: AppScreenProps<'PdfPreview'>): ReactNode {
  const { report } = route.params
  const { HtmlView } = useServices()
  const query = useGetReportPdfQuery(report, { refetchOnReconnect: false })
  const pdf = query.currentData
  return (
    <Screen
      title="PDF Preview"
      overline={report.reference}
      onBack={() => navigation.goBack()}
      footer={pdf && <PdfActions file={pdf.file} />}
    >
      {pdf ? (
        <HtmlView title={pdf.file.fileName} html={pdf.html} />
      ) : (
        <ScrollContent>
          {query.isFetching && (
            <Banner tone="info" icon="document-text" message="Preparing the document and its photos…" />
          )}
          <QueryPlaceholder query={query} skeleton={<DocumentSkeleton />} errorTitle="Couldn’t create the PDF" />
        </ScrollContent>
      )}
    </Screen>
  )
}
