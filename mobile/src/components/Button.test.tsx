import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { Button } from './Button';

describe('Button', () => {
  it('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Apply" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }), { nativeEvent: {} });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each(['isLoading', 'isDisabled'])('ignores a press while %s is set', (propName) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Apply" onPress={onPress} {...{ [propName]: true }} />);

    fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
