import { DomainError } from '@engawa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { QueryView } from './QueryView';
import { Text } from './Text';

function renderQuery({ data, error = null }: { data?: string; error?: unknown }) {
  const refetch = jest.fn();
  renderComponent(
    <QueryView query={{ data, error, refetch }} skeleton="card">
      {(name) => <Text>{name}</Text>}
    </QueryView>,
  );
  return { refetch };
}

describe('QueryView', () => {
  it('shows a skeleton while there is neither data nor an error', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps cached data when a refetch fails', () => {
    renderQuery({ data: 'Minamo Labs', error: new DomainError('unavailable') });

    expect(screen.getByText('Minamo Labs')).toBeOnTheScreen();
  });

  it.each([
    [new DomainError('unavailable'), 'Busy, try again shortly'],
    [new DomainError('offline'), "You're offline. Connect and try again."],
    [new TypeError('name is undefined'), 'Something went wrong. Please try again.'],
  ])('explains %s and refetches on Retry', (error, expectedTitle) => {
    const { refetch } = renderQuery({ error });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['not_found', 'This is no longer available.'],
    ['forbidden', "You don't have access to this."],
  ] as const)('explains %s without Retry', (reason, expectedTitle) => {
    renderQuery({ error: new DomainError(reason) });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
