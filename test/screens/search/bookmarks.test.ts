import { MAX_BOOKMARK_COUNT } from '@engawa/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { setIsOnline } from '../../support/mocks/netInfo';
import { openUrl, renderApp } from '../../support/renderApp';
import { createBookmarks, createListedCompany } from '../../support/search';

async function createScenario() {
  const [{ company, postings }, student] = await Promise.all([
    createListedCompany(backendContext, { name: 'Minamo Labs' }, [{ title: 'Data sprint' }]),
    createStudent(backendContext),
  ]);
  return { companyId: company.id, postingId: postings[0]!.id, userId: student.id };
}

async function openPostingBookmarks() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Postings' }));
}

describe('bookmarks', () => {
  it('lists a company that was bookmarked on its page', async () => {
    const { companyId, userId } = await createScenario();
    await renderApp({ userId, url: `engawa://companies/${companyId}` });
    await screen.findByText('People you can talk to');

    await pressButton('Bookmark Minamo Labs');
    openUrl('engawa://bookmarks');

    await screen.findByRole('tab', { name: 'Companies' });
    expect(await screen.findByText('IT · Tokyo · 40 people')).toBeOnTheScreen();
  });

  it('lists a posting that was bookmarked on its page', async () => {
    const { postingId, userId } = await createScenario();
    await renderApp({ userId, url: `engawa://postings/${postingId}` });

    await pressButton('Bookmark Data sprint');
    openUrl('engawa://bookmarks');
    await openPostingBookmarks();

    expect(await screen.findByText('Minamo Labs · Engineering · Tokyo')).toBeOnTheScreen();
  });

  it('shows the empty state after the last bookmark is removed', async () => {
    const { companyId, userId } = await createScenario();
    await createBookmarks(backendContext, userId, 'company', [companyId]);
    await renderApp({ userId, url: 'engawa://bookmarks' });

    await pressButton('Remove bookmark from Minamo Labs');

    expect(await screen.findByText('No bookmarked companies')).toBeOnTheScreen();
  });

  it('explains a bookmark whose posting was deleted', async () => {
    const { userId } = await createScenario();
    await createBookmarks(backendContext, userId, 'posting', ['deleted-posting']);
    await renderApp({ userId, url: 'engawa://bookmarks' });

    await openPostingBookmarks();

    expect(await screen.findByText('A posting that was removed')).toBeOnTheScreen();
  });

  it('names the limit when another bookmark would pass it', async () => {
    const { postingId, userId } = await createScenario();
    const targetIds = range(MAX_BOOKMARK_COUNT).map((index) => `posting-${index}`);
    await createBookmarks(backendContext, userId, 'posting', targetIds);
    await renderApp({ userId, url: 'engawa://bookmarks' });
    await openPostingBookmarks();
    await screen.findByText(/100 of 100/);
    openUrl(`engawa://postings/${postingId}`);

    await pressButton('Bookmark Data sprint');

    expect(await screen.findByText(/up to 100/)).toBeOnTheScreen();
  });

  it('reverts the icon and gives the cause when offline', async () => {
    const { postingId, userId } = await createScenario();
    await renderApp({ userId, url: `engawa://postings/${postingId}` });
    await screen.findByText('Working conditions');
    act(() => setIsOnline(false));

    await pressButton('Bookmark Data sprint');

    expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Bookmark Data sprint' })).toBeOnTheScreen();
  });
});
