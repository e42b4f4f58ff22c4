import { buildEditorDocument, extractText } from './editorDocument';

describe('the editor document', () => {
  it.each(['', 'One\nTwo', 'One\n\nTwo\n', '　字下げ  two spaces', '<b>&"</b>', '髙﨑 𠮷 👨‍👩‍👧‍👦'])(
    'returns %j unchanged',
    (text) => {
      expect(extractText(buildEditorDocument(text))).toBe(text);
    },
  );

  it('holds markup in a text node', () => {
    expect(buildEditorDocument('<b>&"</b>').content).toEqual([
      { type: 'paragraph', content: [{ type: 'text', text: '<b>&"</b>' }] },
    ]);
  });

  it('reads a hard break as a line feed', () => {
    const content = [{ type: 'text', text: 'One' }, { type: 'hardBreak' }, { type: 'text', text: 'Two' }];

    expect(extractText({ type: 'doc', content: [{ type: 'paragraph', content }] })).toBe('One\nTwo');
  });
});
