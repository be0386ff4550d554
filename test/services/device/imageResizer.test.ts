import { ImageManipulator } from 'expo-image-manipulator'

import { expoImageResizer } from '@/services/device/imageResizer'

const mockImage = {
  saveAsync: async ({ base64 }: { base64?: boolean }) => ({ uri: 'file:///resized', base64: base64 ? 'AAAA' : null }),
  release: jest.fn(),
}

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => ({ renderAsync: async () => mockImage, release: jest.fn() })) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

const resizePhoto = () => expoImageResizer.resizeImage('file:///photo.heic', { maxEdge: 2048, format: 'jpeg' })

it('bounds both edges while decoding', async () => {
  await resizePhoto()

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', { maxWidth: 2048, maxHeight: 2048 })
})

it('releases the decoded image', async () => {
  await resizePhoto()

  expect(mockImage.release).toHaveBeenCalledTimes(1)
})

it('creates a data URI from the Base64 that it requests', async () => {
  const dataUri = await expoImageResizer.createDataUri('file:///plan.png', { maxEdge: 500, format: 'png' })

  expect(dataUri).toBe('data:image/png;base64,AAAA')
})
