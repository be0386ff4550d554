import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator'

export type ImageFormat = 'jpeg' | 'png'

type ResizeOptions = { maxEdge: number; format: ImageFormat }

/** Both functions produce an upright copy whose long edge is at most `maxEdge`. They never upscale. */
export type ImageResizer = {
  /** Returns the URI of a temporary file. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<string>
  createDataUri: (uri: string, options: ResizeOptions) => Promise<string>
}

const JPEG_QUALITY = 0.7
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG }

async function saveResizedImage(
  uri: string,
  { maxEdge, format, base64 }: ResizeOptions & { base64?: boolean },
): Promise<ImageResult> {
  // These bounds apply while decoding. At full size, a 200-megapixel photo would need 800 MB.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge })
  const image = await context.renderAsync()
  const result = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY, base64 })
  // A decoded photo holds megabytes of native memory until it is released or garbage collected.
  image.release()
  context.release()
  return result
}

export const expoImageResizer: ImageResizer = {
  resizeImage: async (uri, options) => (await saveResizedImage(uri, options)).uri,
  async createDataUri(uri, options) {
    const { base64 } = await saveResizedImage(uri, { ...options, base64: true })
    return `data:image/${options.format};base64,${base64}`
  },
}
