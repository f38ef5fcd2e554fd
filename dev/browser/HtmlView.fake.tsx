import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '@/adapters/HtmlView';

/** An iframe ignores the `viewport` meta tag, so it is scaled as a phone's web view would be. */
export function FakeHtmlView({ html, label }: HtmlViewProps): ReactNode {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const viewportWidth = Number(/content="width=(\d+)/.exec(html)?.[1] ?? size.width);
  const scale = size.width / viewportWidth;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <iframe
        title={label}
        srcDoc={html}
        width={viewportWidth}
        height={size.height / scale}
        style={{ position: 'absolute', border: 0, transformOrigin: '0 0', scale: String(scale) }}
      />
    </View>
  );
}
