import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { PhoneAnswerEditor } from '../../../mobile/src/services/entrySheets/PhoneAnswerEditor';
import { renderComponent } from '../../components/renderComponent';

jest.mock('react-native-webview', () => require('../../support/mocks/editorWebView'));

function buildProps(value: string) {
  return { value, label: 'Answer', onChangeText: jest.fn(), onFocusChange: jest.fn() };
}

function ControlledEditor() {
  const [value, setValue] = useState('');
  return <PhoneAnswerEditor {...buildProps(value)} onChangeText={setValue} />;
}

describe('PhoneAnswerEditor', () => {
  it('starts the page with the answer as text', () => {
    renderComponent(<PhoneAnswerEditor {...buildProps('<b>&"</b>\n`${a}` \\n')} />);

    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('<b>&"</b> `${a}` \\n');
  });

  it('reports an edit as plain text with one line feed between paragraphs', async () => {
    const props = buildProps('');
    renderComponent(<PhoneAnswerEditor {...props} />);

    fireEvent.changeText(screen.getByLabelText('Answer'), 'One\nTwo');

    await waitFor(() => expect(props.onChangeText).toHaveBeenCalledWith('One\nTwo'));
  });

  it('reports no change when it closes before the page has sent a message', () => {
    const props = buildProps('My answer');

    renderComponent(<PhoneAnswerEditor {...props} />).unmount();

    expect(props.onChangeText).not.toHaveBeenCalled();
  });

  it('shows a value that changes from outside', () => {
    renderComponent(<PhoneAnswerEditor {...buildProps('Old')} />);

    screen.rerender(<PhoneAnswerEditor {...buildProps('Reused')} />);

    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Reused');
  });

  it('keeps the same page while the user types, so that a composition is not interrupted', async () => {
    renderComponent(<ControlledEditor />);
    const input = screen.getByLabelText('Answer');

    await fireEventAsync.changeText(input, 'にほんご');

    expect(input).toBeOnTheScreen();
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'starts a new page with the typed text after %s',
    async (eventName) => {
      renderComponent(<ControlledEditor />);
      const input = screen.getByLabelText('Answer');
      await fireEventAsync.changeText(input, 'Typed');

      fireEvent(input, eventName);

      expect(input).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Typed');
    },
  );

  it('reports that it has the focus', () => {
    const props = buildProps('');
    renderComponent(<PhoneAnswerEditor {...props} />);

    fireEvent(screen.getByLabelText('Answer'), 'focus');

    expect(props.onFocusChange).toHaveBeenLastCalledWith(true);
  });
});
