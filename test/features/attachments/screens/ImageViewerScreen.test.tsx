import { screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import { buildAttachment } from '../../../support/factories'
import { addReport, createSignedInFixture, failNextDownload } from '../../../support/fixture'
import { openFirstReport, pressButton } from '../../../support/renderApp'

const getPhotoUri = () => screen.getByLabelText('фото.jpg').props.source.uri

describe('when the full photo fails to load', () => {
  beforeEach(async () => {
    // The gallery library passes dependency arrays to Reanimated, which warns that it ignores them on native.
    jest.mocked(console.warn).mockImplementation()
    jest.spyOn(Image, 'getSize').mockImplementation()
    const fixture = await createSignedInFixture()
    addReport(fixture, {
      attachments: [buildAttachment({ kind: 'image', fileName: 'фото.jpg', mimeType: 'image/jpeg' })],
    })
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
