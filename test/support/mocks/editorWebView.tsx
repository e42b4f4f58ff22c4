import { type RefObject, useState } from 'react';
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
  const sendMessage = (type: string, payload?: object) =>
    onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  function handleChangeText(nextText: string) {
    setText(nextText);
    const content = buildEditorDocument(nextText);
    ref.current = {
      postMessage: (data: string) => {
        const action = JSON.parse(data).payload;
        if (action.type !== 'get-json') return;
        queueMicrotask(() => sendMessage('send-json-back', { messageId: action.payload.messageId, content }));
      },
    };
    sendMessage('content-update');
    // While the ref is set, each render on Android starts a 200 ms timer, which would outlive the test.
    ref.current = null;
  }

  return (
    <TextInput
      aria-label={label}
      value={text}
      onFocus={() => sendMessage('stateUpdate', { isFocused: true })}
      onChangeText={handleChangeText}
    />
  );
}
