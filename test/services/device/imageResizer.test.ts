import { expoImageResizer } from '@/services/device/imageResizer'

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() }

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

it.each([
  [4000, 3000, [{ width: 2048 }]],
  [3000, 4000, [{ height: 2048 }]],
  [2048, 1000, []],
  [640, 480, []],
])('resizes %d × %d with %j', async (width, height, expectedSizes) => {
  const saveAsync = async () => ({ uri: 'file:///resized.jpg' })
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() })

  await expoImageResizer.resizeImage('file:///photo.heic', { maxEdge: 2048, format: 'jpeg' })

  expect(mockContext.resize.mock.calls.flat()).toEqual(expectedSizes)
})

it('creates a data URI from the Base64 that it requests', async () => {
  const saveAsync = async ({ base64 }: { base64?: boolean }) => ({ base64: base64 ? 'AAAA' : undefined })
  mockContext.renderAsync.mockResolvedValue({ width: 1, height: 1, saveAsync, release: jest.fn() })

  const dataUri = await expoImageResizer.createDataUri('file:///plan.png', { maxEdge: 500, format: 'png' })

  expect(dataUri).toBe('data:image/png;base64,AAAA')
})
