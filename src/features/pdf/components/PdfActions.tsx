import type { ReactNode } from 'react'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { useFileOpener } from '@/features/attachments/useFileOpener'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useServices } from '@/services/AppServices'
import type { LocalFile } from '@/services/device/fileViewer'

export function PdfActions({ file }: { file: LocalFile }): ReactNode {
  const { fileViewer, printer } = useServices()
  const { openFile, noViewerSheet } = useFileOpener()
  const { run, error } = useAsyncAction((handOverFile: () => Promise<void>) => handOverFile())
  return (
    <ScreenFooter>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button label="Open" variant="secondary" className="grow" onPress={() => run(() => openFile(file))} />
        <Button
          label="Print"
          variant="secondary"
          className="grow"
          onPress={() => run(() => printer.printPdf(file.uri))}
        />
        <Button
          label="Share"
          icon="share-outline"
          className="grow"
          onPress={() => run(() => fileViewer.shareFile(file))}
        />
      </ButtonRow>
      {noViewerSheet}
    </ScreenFooter>
  )
}
