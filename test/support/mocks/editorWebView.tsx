import { type RefObject, useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import {
  buildEditorDocument,
  type EditorNode,
  extractText,
} from '../../../mobile/src/services/entrySheets/editorDocument';

interface EditorWebViewProps {
  'aria-label': string;
  injectedJavaScriptBeforeContentLoaded: string;
  onMessage: (event: { nativeEvent: { data: string } }) => void;
  ref: RefObject<object | null>;
}

function parseInitialContent(script: string): EditorNode {
  return JSON.parse(/window\.initialContent = (.*);\s+window\.editable/.exec(script)![1]!);
}

/** Stands in for the WebView and tentap's page in it: a text input that speaks the page's message protocol. */
export function WebView({
  'aria-label': label,
  injectedJavaScriptBeforeContentLoaded,
  onMessage,
  ref,
}: EditorWebViewProps) {
  const [text, setText] = useState(() =>
    extractText(parseInitialContent(injectedJavaScriptBeforeContentLoaded)),
  );
  const textRef = useRef(text);
  const sendMessage = (type: string, payload?: object) =>
    onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  // The ref outlives the component: on Android, tentap posts a message 200 ms after every render.
  useEffect(() => {
    ref.current = {
      injectJavaScript: () => undefined,
      postMessage: (data: string) => {
        const action = JSON.parse(data).payload;
        if (action.type !== 'get-json') return;
        const content = buildEditorDocument(textRef.current);
        queueMicrotask(() => sendMessage('send-json-back', { messageId: action.payload.messageId, content }));
      },
    };
  });

  return (
    <TextInput
      aria-label={label}
      value={text}
      onFocus={() => sendMessage('stateUpdate', { isFocused: true })}
      onChangeText={(nextText) => {
        textRef.current = nextText;
        setText(nextText);
        sendMessage('content-update');
      }}
    />
  );
}
