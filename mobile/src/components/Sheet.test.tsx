import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { Sheet } from './Sheet';
import { Text } from './Text';

function buildSheet(isOpen: boolean, onClose: () => void) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text>Sheet content</Text>
    </Sheet>
  );
}

describe('Sheet', () => {
  afterEach(() => jest.restoreAllMocks());

  it('closes without calling onClose when isOpen turns false', async () => {
    const onClose = jest.fn();
    renderComponent(buildSheet(true, onClose));
    await screen.findByText('Sheet content');

    screen.rerender(buildSheet(false, onClose));

    expect(screen.queryByText('Sheet content')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('consumes the hardware back press and calls onClose', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderComponent(buildSheet(true, onClose));
    await screen.findByText('Sheet content');
    const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean;

    const isConsumed = handleBackPress();

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
