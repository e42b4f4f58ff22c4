/** The part of a ProseMirror node that the answer editor uses. */
export interface EditorNode {
  type: string;
  text?: string;
  content?: EditorNode[];
}

/** Builds nodes and not HTML, so that markup in `text` stays text and its spaces are kept. */
export function buildEditorDocument(text: string): EditorNode {
  return {
    type: 'doc',
    // ProseMirror rejects an empty text node.
    content: text
      .split('\n')
      .map((line) => ({ type: 'paragraph', content: line === '' ? [] : [{ type: 'text', text: line }] })),
  };
}

/** One line feed between paragraphs. The editor's own `getText` puts two, which would both be counted. */
export function extractText({ type, text, content = [] }: EditorNode): string {
  if (type === 'hardBreak') return '\n';
  return text ?? content.map(extractText).join(type === 'doc' ? '\n' : '');
}
