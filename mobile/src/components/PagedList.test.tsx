import { DomainError } from '@engawa/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { PagedList, type PagedListState } from './PagedList';
import { Text } from './Text';

function renderList(overrides: Partial<PagedListState<string>>) {
  const list = {
    items: undefined,
    error: null,
    isLoadingMore: false,
    loadMore: jest.fn(),
    refetch: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  renderComponent(
    <PagedList
      list={list}
      renderItem={(name) => <Text>{name}</Text>}
      keyExtractor={(name) => name}
      skeleton="row"
      header={<Text>Filters</Text>}
      empty={<Text>No companies</Text>}
    />,
  );
  return list;
}

describe('PagedList', () => {
  it('shows the header above a skeleton before the first page', async () => {
    renderList({});

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByText('Filters')).toBeOnTheScreen();
  });

  it('shows the empty element for an empty first page', async () => {
    renderList({ items: [] });

    expect(await screen.findByText('No companies')).toBeOnTheScreen();
  });

  it('calls loadMore when the last item is visible', async () => {
    const list = renderList({ items: ['Minamo Labs'] });

    await waitFor(() => expect(list.loadMore).toHaveBeenCalled());
  });

  it('keeps loaded items and offers Retry when a later request fails', async () => {
    const list = renderList({ items: ['Minamo Labs'], error: new DomainError('unavailable') });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Minamo Labs')).toBeOnTheScreen();
    expect(list.refetch).toHaveBeenCalledTimes(1);
  });
});
