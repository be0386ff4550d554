import { useState, type ReactNode } from 'react'

import { useServices } from '@/services/AppServices'
import type { LocalFile } from '@/services/device/fileViewer'

import { NoViewerSheet } from './components/NoViewerSheet'

type FileOpener = {
  openFile: (file: LocalFile) => Promise<void>
  /** Render this. It offers Share when the device has no viewer for the file. */
  noViewerSheet: ReactNode
}

export function useFileOpener(): FileOpener {
  const { fileViewer } = useServices()
  const [unsupportedFile, setUnsupportedFile] = useState<LocalFile | null>(null)
  return {
    async openFile(file) {
      if (await fileViewer.canOpenFile(file)) await fileViewer.openFile(file)
      else setUnsupportedFile(file)
    },
    noViewerSheet: unsupportedFile && <NoViewerSheet file={unsupportedFile} onClose={() => setUnsupportedFile(null)} />,
  }
}
