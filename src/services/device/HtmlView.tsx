import type { ReactNode } from 'react'
import { WebView } from 'react-native-webview'

export type HtmlViewProps = { title: string; html: string }

export function NativeHtmlView({ title, html }: HtmlViewProps): ReactNode {
  return <WebView aria-label={title} source={{ html }} originWhitelist={['about:*']} javaScriptEnabled={false} />
}
