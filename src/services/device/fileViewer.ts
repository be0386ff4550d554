import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export type LocalFile = { uri: string; fileName: string; mimeType: string }

export type FileViewer = {
  canOpenFile: (file: LocalFile) => Promise<boolean>
  openFile: (file: LocalFile) => Promise<void>
  shareFile: (file: LocalFile) => Promise<void>
}

export const expoFileViewer: FileViewer = {
  canOpenFile: ({ uri, mimeType }) => new File(uri).canPreview({ mimeType }),
  openFile: ({ uri, fileName, mimeType }) => new File(uri).preview({ title: fileName, mimeType }),
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { dialogTitle: fileName, mimeType }),
}
