import { PREVIEW_WIDTH } from '@engawa/core';
import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HtmlPreviewProps } from '../../mobile/src/services/resumePdf/PdfPrinter';

/** WebView does not load in a browser. An iframe ignores the viewport tag, so it is scaled from outside. */
export function createBrowserHtmlPreview(devServerUrl: string): ComponentType<HtmlPreviewProps> {
  const fontLink = `<link rel="stylesheet" href="${devServerUrl}/fonts/index.css">`;

  return function BrowserHtmlPreview({ html, label }): ReactElement {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const scale = size.width / PREVIEW_WIDTH;
    return (
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        {scale > 0 && (
          <iframe
            title={label}
            sandbox="allow-same-origin"
            srcDoc={html.replace('</head>', `${fontLink}</head>`)}
            style={{
              position: 'absolute',
              width: PREVIEW_WIDTH,
              height: size.height / scale,
              border: 0,
              transform: `scale(${scale})`,
              transformOrigin: 'top left',
            }}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
