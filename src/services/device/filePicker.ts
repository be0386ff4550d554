import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'

import { AppError } from '../AppError'
import { hasNativeErrorCode } from './nativeError'

/** The system may not know a file's name, type or size. */
export type PickedFile = { uri: string; fileName?: string; mimeType?: string; sizeBytes?: number }

/** Each function resolves to an empty list when the user cancels. */
export type FilePicker = {
  takePhoto: () => Promise<PickedFile[]>
  pickImages: (maxCount: number) => Promise<PickedFile[]>
  pickDocuments: (mimeTypes: string[]) => Promise<PickedFile[]>
  /** Returns, once, the result of a pick during which Android destroyed the app. */
  getInterruptedImages: () => Promise<PickedFile[]>
}

// Quality 1 skips the picker's recompression, so sizeBytes is the size as picked.
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 }

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    fileName: fileName ?? undefined,
    mimeType,
    sizeBytes: fileSize,
  }))
}

export const expoFilePicker: FilePicker = {
  async takePhoto() {
    const { granted, status } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) throw new AppError({ code: 'camera_denied', message: `Camera permission status=${status}` })
    try {
      return toPickedFiles(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS))
    } catch (error) {
      // Up to Android 9, the picker also asks for the storage permission.
      if (!hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) throw error
      throw new AppError({ code: 'camera_denied', message: String(error) })
    }
  },

  async pickImages(maxCount) {
    const { granted, status } = await ImagePicker.requestMediaLibraryPermissionsAsync()
    if (!granted) throw new AppError({ code: 'gallery_denied', message: `Media library permission status=${status}` })
    const options = { ...IMAGE_OPTIONS, allowsMultipleSelection: true, selectionLimit: maxCount }
    return toPickedFiles(await ImagePicker.launchImageLibraryAsync(options))
  },

  async pickDocuments(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: true })
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, fileName: name, mimeType, sizeBytes: size }))
  },

  async getInterruptedImages() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && 'assets' in result ? toPickedFiles(result) : []
  },
}
