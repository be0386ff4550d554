import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'

import { expoFilePicker } from '@/services/device/filePicker'

jest.mock('expo-document-picker')
jest.mock('expo-image-picker')

const imagePicker = jest.mocked(ImagePicker)
const ASSET = { uri: 'file:///a.jpg', width: 1, height: 1, fileName: null, mimeType: 'image/jpeg', fileSize: 7 }
const EXPECTED_FILE = { uri: 'file:///a.jpg', mimeType: 'image/jpeg', sizeBytes: 7 }

function setPermissions(granted: boolean) {
  const status = granted ? ImagePicker.PermissionStatus.GRANTED : ImagePicker.PermissionStatus.DENIED
  const permission = { granted, status, canAskAgain: false, expires: 'never' } as const
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission)
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission)
}

describe.each([
  ['camera', () => expoFilePicker.takePhoto(), imagePicker.launchCameraAsync],
  ['gallery', () => expoFilePicker.pickImages(3), imagePicker.launchImageLibraryAsync],
])('the %s', (source, pickFiles, launchPicker) => {
  beforeEach(() => setPermissions(true))

  it('returns the picked image', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [ASSET] })

    expect(await pickFiles()).toEqual([EXPECTED_FILE])
  })

  it('returns nothing when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null })

    expect(await pickFiles()).toEqual([])
  })

  it('rejects without permission', async () => {
    setPermissions(false)

    await expect(pickFiles()).rejects.toMatchObject({ code: `${source}_denied` })
  })
})

it('treats a refused storage permission as a denied camera', async () => {
  setPermissions(true)
  const error = Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' })
  imagePicker.launchCameraAsync.mockRejectedValueOnce(error)

  await expect(expoFilePicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' })
})

it('picks documents without any permission', async () => {
  setPermissions(false)
  const assets = [{ uri: 'file:///a.pdf', name: 'plan.pdf', size: 7, lastModified: 0 }]
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets })

  expect(await expoFilePicker.pickDocuments(['application/pdf'])).toEqual([
    { uri: 'file:///a.pdf', fileName: 'plan.pdf', sizeBytes: 7 },
  ])
})

it.each([
  ['an image', { canceled: false as const, assets: [ASSET] }, [EXPECTED_FILE]],
  ['an error', { code: 'ERR_PICKER', message: 'The picker failed' }, []],
  ['no result', null, []],
])('converts an interrupted pick with %s', async (_name, result, expectedFiles) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result)

  expect(await expoFilePicker.getInterruptedImages()).toEqual(expectedFiles)
})
