import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { TextField } from './TextField';

describe('TextField', () => {
  it('counts a joined emoji as one character', () => {
    renderComponent(
      <TextField label="Message" value="家族👨‍👩‍👧" characterLimit={1000} onChangeText={jest.fn()} />,
    );

    expect(screen.getByText('3 / 1,000')).toBeOnTheScreen();
  });

  it('keeps and marks text over characterLimit', () => {
    renderComponent(<TextField label="Message" value="abcdef" characterLimit={4} onChangeText={jest.fn()} />);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('abcdef');
    expect(screen.getByText('6 / 4 · 2 over')).toBeOnTheScreen();
  });

  it('replaces the hint with errorMessage', () => {
    renderComponent(
      <TextField
        label="Name"
        value=""
        hint="As on your ID"
        errorMessage="Fill this in"
        onChangeText={jest.fn()}
      />,
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in');
    expect(screen.queryByText('As on your ID')).toBeNull();
  });
});
