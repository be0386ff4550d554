import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { expoFileViewer } from '@/services/device/fileViewer'

const FILE = { uri: 'file:///cache/stock.xls', fileName: '在庫.xls', mimeType: 'application/vnd.ms-excel' }
const { uri, fileName, mimeType } = FILE

jest.mock('expo-sharing')

it.each([true, false])('returns %s as the system does when asked for a viewer', async (hasViewer) => {
  const canPreview = jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(hasViewer)

  expect(await expoFileViewer.canOpenFile(FILE)).toBe(hasViewer)
  expect(canPreview).toHaveBeenCalledWith({ mimeType })
})

it('opens the system viewer with the name and type', async () => {
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValueOnce()

  await expoFileViewer.openFile(FILE)

  expect(preview.mock.contexts[0]).toHaveProperty('uri', uri)
  expect(preview).toHaveBeenCalledWith({ title: fileName, mimeType })
})

it('opens the share sheet with the name and type', async () => {
  await expoFileViewer.shareFile(FILE)

  expect(shareAsync).toHaveBeenCalledWith(uri, { dialogTitle: fileName, mimeType })
})
