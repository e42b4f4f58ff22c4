import { getJapanDate, type Posting, POSTING_TERMS } from '@engawa/core';
import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createStudent } from '../../support/creators';
import { renderApp } from '../../support/renderApp';
import { createListedCompany } from '../../support/search';

async function openPosting(overrides: Partial<Posting> = {}) {
  const [{ postings }, student] = await Promise.all([
    createListedCompany(backendContext, { name: 'Minamo Labs' }, [overrides]),
    createStudent(backendContext),
  ]);
  await renderApp({ userId: student.id, url: `engawa://postings/${postings[0]!.id}` });
}

describe('Posting detail', () => {
  it.each<[string, Partial<Posting>]>([
    ['3 days left', { deadline: getJapanDate(addHours(new Date(), 72)) }],
    ['Deadline passed', { deadline: '2020-01-14' }],
    ['Osaka · Remote possible', { prefecture: 'osaka', isRemote: true }],
    ['Class of 2028 · Class of 2029', { gradYears: [2028, 2029] }],
    ['1 March 2021 – 5 March 2021', { internshipStartDate: '2021-03-01', internshipEndDate: '2021-03-05' }],
    ['Up to 400 characters', { questions: [{ q: 'Why us?', characterLimit: 400 }] }],
  ])('shows "%s"', async (expectedText, overrides) => {
    await openPosting(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows every working condition', async () => {
    await openPosting();

    await screen.findByText('Working conditions');
    for (const term of POSTING_TERMS) expect(screen.getAllByText(`Terms of ${term}`)).not.toHaveLength(0);
  });

  it('opens the company', async () => {
    await openPosting();

    await pressButton('Minamo Labs');

    expect(await screen.findByText('People you can talk to')).toBeOnTheScreen();
  });

  it('refuses a link to a draft', async () => {
    await openPosting({ status: 'draft' });

    expect(await screen.findByText("You don't have access to this.")).toBeOnTheScreen();
  });
});
