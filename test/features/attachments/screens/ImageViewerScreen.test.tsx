import { fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { buildAttachment } from '../../../support/factories'
import { addReport, createSignedInFixture, failNextDownload } from '../../../support/fixture'
import { advanceTime, openFirstReport, pressButton, runAndRender } from '../../../support/renderApp'

const buildPhoto = (fileName: string) => buildAttachment({ kind: 'image', fileName, mimeType: 'image/jpeg' })
const getPhotoUri = () => screen.getByLabelText('фото.jpg').props.source.uri

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockImplementation()
})

it('shows the next photo after a drag to the left', async () => {
  const fixture = await createSignedInFixture()
  addReport(fixture, { attachments: [buildPhoto('fire.jpg'), buildPhoto('smoke.jpg')] })
  await openFirstReport(fixture)
  await pressButton('Open fire.jpg')
  // The gallery library sets both test IDs.
  await fireEvent(screen.getByTestId('root'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } })
  await advanceTime(100)

  await runAndRender(() => fireGestureHandler(getByGestureTestId('pan'), [{ translationX: 0 }, { translationX: -300 }]))
  await advanceTime(1000)

  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
})

describe('when the full photo fails to load', () => {
  beforeEach(async () => {
    const fixture = await createSignedInFixture()
    addReport(fixture, { attachments: [buildPhoto('фото.jpg')] })
    await openFirstReport(fixture)
    failNextDownload(fixture)
    await pressButton('Open фото.jpg')
  })

  it('shows the thumbnail with an error', () => {
    expect(screen.getByText(/Couldn’t load this photo/)).toBeOnTheScreen()
    expect(getPhotoUri()).toContain('/thumbnail/')
  })

  it('shows the full photo after "Retry"', async () => {
    await pressButton('Retry')

    expect(getPhotoUri()).toContain('/original/')
  })
})
