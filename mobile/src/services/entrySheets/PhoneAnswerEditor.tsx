import {
  CoreBridge,
  HardBreakBridge,
  HistoryBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ThemeColors } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { ANSWER_TEXT_STYLE, type AnswerEditorProps } from './AnswerEditor';
import { buildEditorDocument, type EditorNode, extractText } from './editorDocument';

const EDITOR_THEME = { webview: { backgroundColor: 'transparent' } };

// The locale selects Japanese glyph forms on a phone that is set to another language.
function buildEditorCss(colors: ThemeColors, fontScale: number): string {
  return `
    .ProseMirror {
      font: ${ANSWER_TEXT_STYLE.fontSize * fontScale}px/${ANSWER_TEXT_STYLE.lineHeight * fontScale}px system-ui, sans-serif;
      color: ${colors.text};
      caret-color: ${colors.accent};
      -webkit-locale: 'ja';
    }
    .ProseMirror p { margin: 0; }`;
}

function WebViewEditor({
  value,
  label,
  css,
  onProcessExit,
  onChangeText,
  onFocusChange,
}: AnswerEditorProps & { css: string; onProcessExit: () => void }): ReactElement {
  // No bridge for formatting: companies count characters, and pasted styles are dropped.
  const bridgeExtensions = useMemo(
    () => [CoreBridge.configureCSS(css), HardBreakBridge, HistoryBridge],
    [css],
  );
  const editor = useEditorBridge({
    bridgeExtensions,
    // The page creates its editor with this content, so there is never an empty editor to read from.
    initialContent: buildEditorDocument(value),
    theme: EDITOR_THEME,
    disableColorHighlight: true,
    onChange: () => void readText(),
  });
  const isFocused = useBridgeState(editor).isFocused === true;

  async function readText(): Promise<void> {
    onChangeText(extractText((await editor.getJSON()) as EditorNode));
  }

  useEffect(() => onFocusChange(isFocused), [isFocused, onFocusChange]);

  // The CSS applies the font scale on both platforms, so Android must not apply it again.
  return (
    <RichText
      editor={editor}
      aria-label={label}
      textZoom={100}
      nestedScrollEnabled
      onContentProcessDidTerminate={onProcessExit}
      onRenderProcessGone={onProcessExit}
    />
  );
}

/** The WebView reads its content and its CSS once, so it is replaced when either changes from outside. */
export function PhoneAnswerEditor({ value, onChangeText, ...editorProps }: AnswerEditorProps): ReactElement {
  const css = buildEditorCss(useColors(), useWindowDimensions().fontScale);
  const [content, setContent] = useState({ text: value, loadCount: 0 });
  if (value !== content.text) setContent({ text: value, loadCount: content.loadCount + 1 });

  function handleChangeText(text: string): void {
    setContent(({ loadCount }) => ({ text, loadCount }));
    onChangeText(text);
  }

  return (
    <WebViewEditor
      key={`${content.loadCount}:${css}`}
      {...editorProps}
      value={value}
      css={css}
      // The system can end a WebView's process in the background, which leaves it blank.
      onProcessExit={() => setContent({ ...content, loadCount: content.loadCount + 1 })}
      onChangeText={handleChangeText}
    />
  );
}
