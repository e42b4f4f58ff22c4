import { EMPTY_STATUS_COUNTS, type Posting } from '@engawa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { postings as postingText } from '../../../mobile/src/i18n/en/postings';
import { confirmAction, fillField, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { createRecruiter } from '../../support/creators';
import { renderApp, restartApp } from '../../support/renderApp';
import { createListedCompany } from '../../support/search';
import { selectOption } from '../../support/searchSteps';

const POSTINGS_URL = 'engawa://company/postings';

/** Returns a function that reads the company's stored postings. */
async function openPostings(overrides?: Partial<Posting>) {
  const postingOverrides = overrides ? [{ title: 'Data sprint', ...overrides }] : [];
  const { company } = await createListedCompany(backendContext, {}, postingOverrides);
  const recruiter = await createRecruiter(backendContext, { companyId: company.id });
  await renderApp({ userId: recruiter.id, url: `${POSTINGS_URL}?status=${overrides?.status ?? 'open'}` });
  const postingQuery = backendContext.firestore.collection('postings').where('companyId', '==', company.id);
  return async () => (await postingQuery.get()).docs.map((snapshot) => snapshot.data());
}

async function startPosting() {
  await pressButton('New posting');
  await fillField('Title', 'Data sprint');
  await selectOption('Employment type', 'Short internship');
  await selectOption('Job type', 'Engineering');
}

async function runAction(actionName: string) {
  await pressButton('Actions for Data sprint');
  await pressButton(actionName);
}

describe('the posting form', () => {
  it('saves a draft without the legal terms', async () => {
    const readPostings = await openPostings();
    await startPosting();

    await pressButton('Save as draft');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
    expect(await readPostings()).toMatchObject([{ title: 'Data sprint', status: 'draft' }]);
  });

  it('asks for the description and nine legal terms at publishing', async () => {
    const readPostings = await openPostings();
    await startPosting();

    await pressButton('Publish');

    expect(await screen.findAllByText('Fill this in')).toHaveLength(10);
    expect(await readPostings()).toEqual([]);
  });

  it('publishes every field', async () => {
    const readPostings = await openPostings();
    await startPosting();
    await fillField('Description', 'Predict a real river.');
    fireEvent.press(screen.getByRole('switch', { name: 'Exclusive to Engawa' }));
    await pressButton(`Class of ${new Date().getFullYear()}`);
    await fillField('Deadline', '２０９９年１月１４日');
    await fillField('Internship starts', '2099/3/1');
    for (const label of Object.values(postingText.term)) await fillField(label, 'Stated');
    await pressButton('Add a question');
    await fillField('Question 1', 'Why rivers?');

    await pressButton('Publish');

    await screen.findByRole('button', { name: 'Actions for Data sprint' });
    expect(await readPostings()).toMatchObject([
      {
        status: 'open',
        exclusive: true,
        gradYears: [new Date().getFullYear()],
        deadline: '2099-01-14',
        internshipStartDate: '2099-03-01',
        terms: { pay: 'Stated' },
        questions: [{ q: 'Why rivers?', characterLimit: 400 }],
      },
    ]);
  });

  it('keeps an unsaved posting across a restart', async () => {
    await openPostings();
    await startPosting();

    await restartApp({ url: POSTINGS_URL });
    await pressButton('Continue');

    expect(await screen.findByDisplayValue('Data sprint')).toBeOnTheScreen();
  });

  it('starts the next posting empty after a save', async () => {
    await openPostings();
    await startPosting();
    await pressButton('Save as draft');
    await screen.findByRole('button', { name: 'Actions for Data sprint' });

    await pressButton('New posting');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('edits a closed posting without reopening it', async () => {
    const readPostings = await openPostings({ status: 'closed' });
    await runAction('Edit');

    await fillField('Title', 'River sprint');
    await pressButton('Save');

    expect(await screen.findByText('River sprint')).toBeOnTheScreen();
    expect(await readPostings()).toMatchObject([{ status: 'closed' }]);
  });
});

describe('posting actions', () => {
  it('closes a posting after confirmation', async () => {
    const readPostings = await openPostings({ status: 'open' });

    await runAction('Close posting');
    await confirmAction('Close this posting?', 'Close posting');

    await screen.findByText('Nothing is published');
    expect(await readPostings()).toMatchObject([{ status: 'closed' }]);
  });

  it('reopens a closed posting', async () => {
    const readPostings = await openPostings({ status: 'closed' });

    await runAction('Reopen');

    await screen.findByText('No closed postings');
    expect(await readPostings()).toMatchObject([{ status: 'open' }]);
  });

  it('asks for a new deadline before reopening an expired posting', async () => {
    await openPostings({ status: 'closed', deadline: '2020-01-14' });

    await runAction('Reopen');

    expect(await screen.findByText('This has already passed')).toBeOnTheScreen();
  });

  it('duplicates a posting as a draft', async () => {
    await openPostings({ status: 'open' });

    await runAction('Duplicate');

    expect(await screen.findByText('Data sprint (copy)')).toBeOnTheScreen();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('deletes a posting after confirmation', async () => {
    const readPostings = await openPostings({ status: 'draft' });

    await runAction('Delete');
    await confirmAction('Delete this posting?', 'Delete');

    await screen.findByText('No drafts');
    expect(await readPostings()).toEqual([]);
  });

  it('offers no Delete for a posting with applications', async () => {
    const { company, postings } = await createListedCompany(backendContext, {}, [{ title: 'Data sprint' }]);
    const recruiter = await createRecruiter(backendContext, { companyId: company.id });
    const countsByPostingId = Object.fromEntries(
      postings.map(({ id }) => [id, { ...EMPTY_STATUS_COUNTS, reviewing: 2 }]),
    );
    await backendContext.firestore.doc(`applicationCounts/${company.id}`).set({ countsByPostingId });
    await renderApp({ userId: recruiter.id, url: POSTINGS_URL });
    await screen.findByText('2 applications');

    await pressButton('Actions for Data sprint');

    await screen.findByRole('button', { name: 'Close posting' });
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });
});
