import { uniq } from 'es-toolkit';
import * as textModule from '../../mobile/src/components/Text';
import * as textFieldModule from '../../mobile/src/components/TextField';

// Every row and label draws its content with Text, so the calls show what rendered.
const textSpy = jest.spyOn(textModule, 'Text');
const textFieldSpy = jest.spyOn(textFieldModule, 'TextField');

export function clearRenders() {
  textSpy.mockClear();
  textFieldSpy.mockClear();
}

export function listRenderedTexts() {
  return uniq(textSpy.mock.calls.map(([{ children }]) => [children].flat()[0]));
}

/** The messages of `createMessages`, and others whose body starts with "Message ". */
export function listRenderedMessages() {
  return listRenderedTexts().filter((text) => typeof text === 'string' && text.startsWith('Message '));
}

export function listRenderedFieldLabels() {
  return uniq(textFieldSpy.mock.calls.map(([{ label }]) => label));
}
