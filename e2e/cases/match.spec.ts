import type { Page } from '@playwright/test';
import { backendContext } from '../../test/support/backendContext';
import { generateId } from '../../test/support/builders';
import { createCompany, createPosting, createRecruiter } from '../../test/support/creators';
import { expect, test } from '../harness/fixtures';
import { signUpAsStudent } from '../harness/signUpSteps';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function locateVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

test('a guest signs up and sends Want to talk, a recruiter accepts, and the two chat live', async ({
  openApp,
}) => {
  const company = await createCompany(backendContext, { name: generateId('Aoba') });
  await createPosting(backendContext, { companyId: company.id });
  const recruiter = await createRecruiter(backendContext, { companyId: company.id });
  const indexEntry = backendContext.firestore.doc(`companySearchIndex/${company.id}`);
  await expect.poll(async () => (await indexEntry.get()).exists).toBe(true);
  const recruiterPage = await openApp({ userId: recruiter.id });
  const studentPage = await openApp();

  await test.step('the guest finds the company', async () => {
    await studentPage.getByRole('button', { name: 'Try it' }).click();
    await studentPage.getByRole('searchbox').fill(company.name);
    await studentPage.getByRole('button', { name: company.name }).first().click();
  });

  await test.step('Want to talk leads through sign-up and back to the company', async () => {
    await studentPage.getByRole('button', { name: 'Want to talk' }).click();
    await studentPage.getByRole('dialog').getByRole('button', { name: 'Sign up' }).click();
    await signUpAsStudent(studentPage, { fullName: 'Mei Kato' });
    await studentPage.getByRole('button', { name: 'Want to talk' }).click();
  });

  await test.step('the student sends it with a message', async () => {
    await sendMessage(studentPage, 'I grew up on a farm.');
    await expect(studentPage.getByRole('button', { name: 'Sent', exact: true })).toBeDisabled();
  });

  await test.step('the recruiter sees who is asking, and accepts', async () => {
    await recruiterPage.getByRole('tab', { name: 'Want to talk · 1' }).click();
    await expect(locateVisibleText(recruiterPage, 'Mei Kato')).toBeVisible();
    await expect(locateVisibleText(recruiterPage, 'I grew up on a farm.')).toBeVisible();
    await recruiterPage.getByRole('button', { name: 'Accept' }).click();
    await expect(recruiterPage.getByText('Say hello to Mei Kato.')).toBeVisible();
  });

  await test.step('the two chat', async () => {
    await studentPage.getByRole('button', { name: 'Open chat' }).click();
    await sendMessage(recruiterPage, 'Welcome! What did you grow?');
    await expect(locateVisibleText(studentPage, 'Welcome! What did you grow?')).toBeVisible();
    await sendMessage(studentPage, 'Mostly strawberries.');
    await expect(locateVisibleText(recruiterPage, 'Mostly strawberries.')).toBeVisible();
  });
});
