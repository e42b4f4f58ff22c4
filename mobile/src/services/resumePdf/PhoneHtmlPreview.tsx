import { type ReactElement, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from './PdfPrinter';

/** The HTML's viewport tag scales it to the screen, and the user can pinch to zoom. */
export function PhoneHtmlPreview({ html, label }: HtmlPreviewProps): ReactElement {
  // The system can end a WebView's process in the background, which leaves it blank.
  const [loadCount, reloadPage] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={loadCount}
      onContentProcessDidTerminate={() => reloadPage()}
      onRenderProcessGone={() => reloadPage()}
      aria-label={label}
      source={{ html }}
      // Inline HTML needs this whitelist. The page has no links, and runs no script.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: 'transparent' } });
