import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

export type ImageFormat = 'jpeg' | 'png'

export type ImageResizer = {
  /** Returns the URI of an upright temporary copy whose long edge is at most `maxEdge`. Never upscales. */
  resizeImage: (uri: string, options: { maxEdge: number; format: ImageFormat }) => Promise<string>
}

const JPEG_QUALITY = 0.7
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG }

export const expoImageResizer: ImageResizer = {
  async resizeImage(uri, { maxEdge, format }) {
    const context = ImageManipulator.manipulate(uri)
    // The picker's dimensions can be 0 or precede EXIF rotation, so measure the decoded image.
    const original = await context.renderAsync()
    if (Math.max(original.width, original.height) > maxEdge) {
      context.resize(original.width >= original.height ? { width: maxEdge } : { height: maxEdge })
    }
    const resized = await context.renderAsync()
    const result = await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
    // A decoded photo holds tens of megabytes of native memory until it is released or garbage collected.
    for (const nativeObject of [original, resized, context]) nativeObject.release()
    return result.uri
  },
}
