import type { ComponentType } from 'react';

export interface AnswerEditorProps {
  /** Plain text, with a line feed between paragraphs. */
  value: string;
  label: string;
  /** Called only for the user's own edits. */
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Fills its parent, and scrolls inside it. */
export type AnswerEditor = ComponentType<AnswerEditorProps>;

export const ANSWER_TEXT_STYLE = { fontSize: 16, lineHeight: 26 } as const;
