import type { ReactNode } from 'react'

import { ActionSheet } from '@/components/feedback/ActionSheet'
import { useServices } from '@/services/AppServices'
import type { LocalFile } from '@/services/device/fileViewer'

export function NoViewerSheet({ file, onClose }: { file: LocalFile; onClose: () => void }): ReactNode {
  const { fileViewer } = useServices()
  return (
    <ActionSheet
      title="No app can open this file"
      message={`You can share ${file.fileName} to open it somewhere else.`}
      confirmLabel="Share file"
      action={() => fileViewer.shareFile(file)}
      onClose={onClose}
    />
  )
}
