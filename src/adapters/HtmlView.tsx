import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  /** A self-contained document. Its `viewport` meta tag gives the width that is scaled to fit. */
  html: string;
  /** Read by screen readers. */
  label: string;
}

export function DeviceHtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // The system's text size would make the preview differ from the PDF. Pinching zooms.
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
