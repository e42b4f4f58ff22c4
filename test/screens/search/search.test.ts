import type { Company, Posting } from '@engawa/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { blockCounterpart } from '../../../functions/src/account/blockCounterpart';
import * as documents from '../../../mobile/src/data/documents';
import { useSearchFilterStore } from '../../../mobile/src/stores/searchFilterStore';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { buildCaller } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';
import { setIsOnline } from '../../support/mocks/netInfo';
import { renderApp } from '../../support/renderApp';
import { createListedCompany, generateKeyword } from '../../support/search';
import { enterKeyword, selectOption } from '../../support/searchSteps';

async function openSearch() {
  await renderApp();
  await pressButton('Try it');
}

/** Returns the company's name once it is the only result. */
async function findNewCompany(overrides: Partial<Company> = {}, postings: Partial<Posting>[] = []) {
  const name = generateKeyword();
  await createListedCompany(backendContext, { name, ...overrides }, postings);
  await openSearch();
  await enterKeyword(name);
  await waitFor(() => expect(useSearchFilterStore.getState().filters.keyword).toBe(name));
  await waitFor(() => expect(screen.getByLabelText(/^Bookmark /)).toHaveAccessibleName(`Bookmark ${name}`));
  return name;
}

afterEach(() => jest.restoreAllMocks());

describe('a company card', () => {
  it('shows the industry, open posting count, exclusive badge and reply time', async () => {
    await findNewCompany({ industry: 'food', replyTimeDays: 1 }, [
      { exclusive: true },
      {},
      { deadline: '2020-01-14' },
    ]);

    for (const text of ['Food · Tokyo · 40 people', '2 open postings', 'Exclusive', 'Replies within a day']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows no reply time or badge that the company has not earned', async () => {
    await findNewCompany({ replyTimeDays: null }, [{ exclusive: true, status: 'closed' }]);

    expect(screen.queryByText(/^Replies|^Exclusive/)).toBeNull();
  });

  it('opens a posting directly', async () => {
    await findNewCompany({}, [{ title: 'Data sprint', description: 'Predict a real river.' }]);

    await pressButton(/Data sprint/);

    expect(await screen.findByText('Predict a real river.')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('offers to clear filters that match nothing', async () => {
    await findNewCompany({ industry: 'it' });
    await selectOption('Industry', 'Food');
    await screen.findByText('No companies match; clear filters');

    await pressButton('Clear filters');

    expect(await screen.findAllByLabelText(/^Bookmark /)).not.toHaveLength(0);
    expect(screen.getByLabelText('Company, job or keyword')).toHaveDisplayValue('');
  });

  it('allows five prefectures at once', async () => {
    await openSearch();
    await pressButton('Location');

    for (const name of ['Tokyo', 'Osaka', 'Kyoto', 'Nara', 'Aichi']) {
      fireEvent.press(await screen.findByRole('checkbox', { name }));
    }

    expect(screen.getByRole('checkbox', { name: 'Fukuoka' })).toBeDisabled();
  });

  it('narrows the postings on the company page until See all', async () => {
    const name = await findNewCompany({}, [
      { title: 'Data sprint', employmentType: 'short_intern' },
      { title: 'Evening shift', employmentType: 'part_time' },
    ]);
    await selectOption('Employment type', 'Short internship');
    fireEvent.press(await screen.findByText(name));
    await screen.findByText('1 of 2 match your search');
    expect(screen.queryByText('Evening shift')).toBeNull();

    await pressButton('See all 2');

    expect(await screen.findByText('Evening shift')).toBeOnTheScreen();
  });

  it('keeps the filters across a visit to a company', async () => {
    const name = await findNewCompany();
    await selectOption('Industry', 'IT');
    fireEvent.press(await screen.findByText(name));

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Clear IT' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Company, job or keyword')).toHaveDisplayValue(name);
  });
});

describe('the network', () => {
  it('never replaces later results with a slow answer to an earlier keyword', async () => {
    const [earlierName, laterName] = [generateKeyword(), generateKeyword()];
    await createListedCompany(backendContext, { name: earlierName });
    await createListedCompany(backendContext, { name: laterName });
    await findNewCompany();
    const { fetchSnapshots } = documents;
    let releaseResponse: (() => void) | undefined;
    jest.spyOn(documents, 'fetchSnapshots').mockImplementationOnce(async (query) => {
      const snapshots = await fetchSnapshots(query);
      await new Promise<void>((resolve) => (releaseResponse = resolve));
      return snapshots;
    });
    await enterKeyword(earlierName);
    await waitFor(() => expect(releaseResponse).toBeDefined());
    await enterKeyword(laterName);
    await screen.findByText(laterName);

    await act(() => Promise.resolve(releaseResponse!()));

    expect(screen.getByText(laterName)).toBeOnTheScreen();
    expect(screen.queryByText(earlierName)).toBeNull();
  });

  it('says that the service is busy, and loads on Retry', async () => {
    const name = generateKeyword();
    await createListedCompany(backendContext, { name });
    await findNewCompany();
    const error = Object.assign(new Error('503'), { code: 'unavailable' });
    jest.spyOn(documents, 'fetchSnapshots').mockRejectedValueOnce(error);
    await enterKeyword(name);
    await screen.findByText('Busy, try again shortly');

    await pressButton('Retry');

    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  it('keeps the results under the banner when offline', async () => {
    const name = await findNewCompany();

    act(() => setIsOnline(false));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText(name)).toBeOnTheScreen();
  });
});

it('omits a company that the student has blocked', async () => {
  const tagline = generateKeyword();
  const [student, { company }] = await Promise.all([
    createStudent(backendContext),
    createListedCompany(backendContext, { name: 'Blocked company', tagline }),
    createListedCompany(backendContext, { name: 'Other company', tagline }),
  ]);
  await blockCounterpart(backendContext, buildCaller(student.id), { counterpartId: company.id });
  await renderApp({ userId: student.id });

  await enterKeyword(tagline);

  await waitFor(() =>
    expect(screen.getByLabelText(/^Bookmark /)).toHaveAccessibleName('Bookmark Other company'),
  );
});

it.each(['Events', 'Bookmarks'])('asks a guest to sign up for %s', async (buttonName) => {
  await openSearch();

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});
