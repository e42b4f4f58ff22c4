import { buildMessage } from '../../../../test/support/chat';
import { extendPage } from './messagePage';

function buildPage(ids: string[], hasOlder = true) {
  const messages = ids.map((id) => ({
    ...buildMessage({ id: 'student', role: 'student' }, { id, sentAt: 0 }),
    isPending: false,
  }));
  return { messages, hasOlder };
}

describe('extendPage', () => {
  it("keeps the messages that left the listener's limit", () => {
    expect(extendPage(buildPage(['a', 'b'], false), buildPage(['b', 'c']))).toEqual(
      buildPage(['a', 'b', 'c'], false),
    );
  });

  it('drops a pending message that the server refused', () => {
    expect(extendPage(buildPage(['a', 'b', 'refused']), buildPage(['a', 'b']))).toEqual(
      buildPage(['a', 'b']),
    );
  });

  it('starts again when messages may lie between the pages', () => {
    expect(extendPage(buildPage(['a', 'b'], false), buildPage(['y', 'z']))).toEqual(buildPage(['y', 'z']));
  });
});
