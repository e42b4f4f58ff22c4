import { createHiringFixture, findApplication } from '../../test/support/applications';
import { backendContext } from '../../test/support/backendContext';
import { generateId } from '../../test/support/builders';
import { devServer } from '../../test/support/testBackend';
import { expect, test } from '../harness/fixtures';

const QUESTION = { q: 'Which crop would you automate?', characterLimit: 30 };
const ANSWER = 'Strawberries, which bruise.';
const MOTIVATION = 'I grew up on a farm. <b>&"</b>';

test('a student goes from a keyword to a submitted application, which the company receives', async ({
  openApp,
}) => {
  const keyword = generateId('harvest');
  const fixture = await createHiringFixture(backendContext, {
    posting: { title: `${keyword} internship`, employmentType: 'short_intern', questions: [QUESTION] },
    student: { birthDate: null },
  });
  const { company, posting, recruiter, student } = fixture;
  const companyIndex = backendContext.firestore.doc(`companySearchIndex/${company.id}`);
  await expect
    .poll(async () => JSON.stringify((await companyIndex.get()).data() ?? {}))
    .toContain(posting.id);
  const page = await openApp({ userId: student.id });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await test.step('finds the posting', async () => {
    await page.getByPlaceholder('Company, job or keyword').fill(keyword);
    await page.getByRole('button', { name: posting.title }).click();
    await pressButton('Apply');
  });

  await test.step('fills in the missing basic info', async () => {
    await page.getByLabel(`Why ${company.name}?`).fill(MOTIVATION);
    await pressButton('Fill in basic info');
    await page.getByRole('textbox', { name: 'Birth date' }).fill('H17.4.1');
    await pressButton('Done');
  });

  await test.step("answers the company's question", async () => {
    await pressButton('Answer their questions');
    await page.getByRole('textbox', { name: 'Your answer' }).fill(ANSWER);
    await page.getByRole('button', { name: 'Back' }).first().click();
    await expect(page.getByRole('radio', { name: '1 of 1 answered' })).toBeChecked();
  });

  await test.step('reviews and submits', async () => {
    await pressButton('Review');
    await expect(page.getByText('1 April 2005')).toBeVisible();
    await pressButton('Submit application');
    await pressButton('View application');
    await expect(page.getByText('Your application has reached the company.')).toBeVisible();
    expect(await findApplication(backendContext, fixture)).toMatchObject({
      resume: { birthDate: '2005-04-01', motivation: MOTIVATION, phone: student.phone },
      entrySheet: { questions: [{ ...QUESTION, a: ANSWER }] },
    });
  });

  await test.step('the recruiter is notified and reads it', async () => {
    await expect
      .poll(() => devServer.listPushes(recruiter.id))
      .toMatchObject([{ url: `engawa://applicants/${posting.id}_${student.id}` }]);
    const recruiterPage = await openApp({
      userId: recruiter.id,
      path: `/applicants/${posting.id}_${student.id}`,
    });
    await expect(recruiterPage.getByText(MOTIVATION)).toBeVisible();
  });
});
