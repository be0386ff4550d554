import { render, screen } from '@testing-library/react-native'

import { NativeHtmlView } from '@/services/device/HtmlView'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

it('shows the document with scripts disabled', async () => {
  await render(<NativeHtmlView title="INC-1001.pdf" html="<p>Fire</p>" />)

  expect(screen.getByLabelText('INC-1001.pdf').props).toMatchObject({
    source: { html: '<p>Fire</p>' },
    javaScriptEnabled: false,
  })
})
