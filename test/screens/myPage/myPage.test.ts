import { getJapanDate } from '@engawa/core';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { findSelectedTab, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createCompany, createInterest, createPosting, createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { createBookmarks } from '../../support/search';

it('shows a new student their first three steps', async () => {
  const student = await createStudent(backendContext, { kana: '', selfPr: '' });

  await renderApp({ userId: student.id, url: 'engawa://my-page' });

  expect(await screen.findByText('Your first three steps')).toBeOnTheScreen();
});

it('opens a bookmarked posting from its deadline, without showing the empty state first', async () => {
  const student = await createStudent(backendContext);
  const company = await createCompany(backendContext);
  const posting = await createPosting(backendContext, {
    companyId: company.id,
    description: 'Predict a real river.',
    deadline: getJapanDate(addDays(new Date(), 3)),
  });
  await createBookmarks(backendContext, student.id, 'posting', [posting.id]);
  await renderApp({ userId: student.id, url: 'engawa://my-page' });

  let wasEmptyStateShown = false;
  await waitFor(
    () => {
      wasEmptyStateShown ||= screen.queryByText('Your first three steps') !== null;
      expect(screen.getByText(new RegExp(`${posting.title} closes`))).toBeOnTheScreen();
    },
    { interval: 10 },
  );
  await pressButton(new RegExp(`${posting.title} closes`));

  expect(wasEmptyStateShown).toBe(false);
  expect(await screen.findByText('Predict a real river.')).toBeOnTheScreen();
});

it('opens Offers from an offer that is about to expire', async () => {
  const student = await createStudent(backendContext);
  const company = await createCompany(backendContext);
  await createInterest(
    backendContext,
    { company, student },
    { direction: 'offer', expiresAt: addDays(new Date(), 2).getTime() },
  );
  await renderApp({ userId: student.id, url: 'engawa://my-page' });

  await pressButton(/Offer from .+ expires/);

  expect(await findSelectedTab(/^Offers/)).toBeOnTheScreen();
});
