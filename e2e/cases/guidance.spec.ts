import { getJapanDate } from '@engawa/core';
import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { backendContext } from '../../test/support/backendContext';
import { createCompany, createPosting, createStudent } from '../../test/support/creators';
import { createEvent } from '../../test/support/events';
import { expect, test } from '../harness/fixtures';
import { signUpAsStudent } from '../harness/signUpSteps';

const QUESTION = { q: 'What did you work hardest on as a student?', characterLimit: 120 };
const ANSWERS_BY_PROMPT = {
  'What did you put time into?': 'I ran our festival stall',
  'What was difficult about it?': 'We threw food away',
  'What did you do about it yourself?': 'I counted the queue every hour',
  'What did you learn?': 'I learned to measure first',
};
const EXPECTED_ANSWER =
  'I ran our festival stall. We threw food away. I counted the queue every hour. I learned to measure first.';

function clickNamedButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function draftFromPrompts(page: Page) {
  await clickNamedButton(page, 'Draft it with four questions');
  for (const [prompt, answer] of Object.entries(ANSWERS_BY_PROMPT)) {
    await page.getByRole('heading', { name: prompt }).waitFor();
    await page.getByRole('textbox', { name: 'Your answer' }).fill(answer);
    await page.getByRole('button', { name: /^(Next|See my draft)$/ }).click();
  }
  await clickNamedButton(page, 'Use this draft');
}

test('a new student goes from the prompts to a submitted entry sheet', async ({ openApp }) => {
  const company = await createCompany(backendContext);
  const posting = await createPosting(backendContext, { companyId: company.id, questions: [QUESTION] });
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: `/postings/${posting.id}` });

  await clickNamedButton(page, 'Apply');
  await clickNamedButton(page, 'Answer their questions');
  await draftFromPrompts(page);
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveValue(EXPECTED_ANSWER);
  await clickNamedButton(page, 'Review');
  await expect(page.getByText('Looks good')).toBeVisible();
  await clickNamedButton(page, 'Done');
  await clickNamedButton(page, 'Review');
  await clickNamedButton(page, 'Submit application');

  await expect(page.getByText('Application sent')).toBeVisible();
  const application = await backendContext.firestore.doc(`applications/${posting.id}_${student.id}`).get();
  expect(application.get('entrySheet.questions')).toEqual([{ ...QUESTION, a: EXPECTED_ANSWER }]);
});

test('a new student sees a bookmarked deadline and a reserved event in Up next', async ({ openApp }) => {
  const { id: companyId } = await createCompany(backendContext);
  const deadline = getJapanDate(addDays(new Date(), 3));
  const posting = await createPosting(backendContext, { companyId, title: 'Robot week', deadline });
  const event = await createEvent(backendContext, { companyId, title: 'Tea with the team' });
  const page = await openApp();
  await clickNamedButton(page, 'Sign up');
  await signUpAsStudent(page, { fullName: 'Mika Ito' });
  await page.getByRole('tab', { name: 'My page' }).click();
  await expect(page.getByText('Your first three steps')).toBeVisible();

  await page.goto(`/postings/${posting.id}`);
  await clickNamedButton(page, 'Bookmark Robot week');
  await expect(page.getByRole('button', { name: 'Remove bookmark from Robot week' })).toBeVisible();
  await expect
    .poll(async () =>
      (await backendContext.firestore.collectionGroup('bookmarks').get()).docs.flatMap((list) =>
        list.get('targetIds'),
      ),
    )
    .toContain(posting.id);
  await page.goto(`/events/${event.id}`);
  await clickNamedButton(page, 'Reserve a seat');
  await expect(page.getByText('Your seat is reserved')).toBeVisible();
  await page.goto('/my-page');

  await expect(page.getByRole('button', { name: /Robot week|Tea with the team/ })).toContainText([
    'Robot week closes',
    'Tea with the team',
  ]);
});
