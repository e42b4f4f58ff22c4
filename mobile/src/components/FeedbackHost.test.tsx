import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { requestConfirmation, showFailure, showSuccess, useFeedbackStore } from '../stores/feedbackStore';
import { FeedbackHost } from './FeedbackHost';

const REQUEST = { title: 'Delete this photo?', message: 'It cannot be restored.', confirmLabel: 'Delete' };

describe('FeedbackHost', () => {
  beforeEach(() => useFeedbackStore.setState(useFeedbackStore.getInitialState()));

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a confirmation answered with %s to %s', async (buttonName, expectedResult) => {
    const result = requestConfirmation(REQUEST);
    renderComponent(<FeedbackHost />);

    fireEvent.press(await screen.findByRole('button', { name: buttonName }));

    await expect(result).resolves.toBe(expectedResult);
    expect(screen.queryByText(REQUEST.title)).toBeNull();
  });

  it('resolves a replaced confirmation to false', async () => {
    const firstResult = requestConfirmation(REQUEST);

    void requestConfirmation(REQUEST);

    await expect(firstResult).resolves.toBe(false);
  });

  it('runs the action of a failure and dismisses its snackbar', async () => {
    const onPress = jest.fn();
    showFailure('Not saved', { label: 'Retry', onPress });
    renderComponent(<FeedbackHost />);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('keeps a snackbar that the action of the previous one shows', async () => {
    showFailure('Not saved', { label: 'Retry', onPress: () => showFailure('Still offline') });
    renderComponent(<FeedbackHost />);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Still offline')).toBeOnTheScreen();
  });

  it('replaces a snackbar with the next one', async () => {
    showFailure('Not saved');
    renderComponent(<FeedbackHost />);
    await screen.findByText('Not saved');

    act(() => showSuccess('Saved'));

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).toBeNull();
  });
});
