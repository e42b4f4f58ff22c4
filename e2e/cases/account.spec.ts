import type { Page } from '@playwright/test';
import { backendContext } from '../../test/support/backendContext';
import { createChat } from '../../test/support/chat';
import { createRecruiter } from '../../test/support/creators';
import { expect, test } from '../harness/fixtures';

type OpenApp = (options: { userId: string; path: string }) => Promise<Page>;

async function openBothSides(openApp: OpenApp) {
  const chat = await createChat(backendContext);
  const path = `/threads/${chat.thread.id}`;
  const studentPage = await openApp({ userId: chat.student.id, path });
  const recruiterPage = await openApp({ userId: chat.recruiter.id, path });
  return { ...chat, studentPage, recruiterPage };
}

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A dialog is rendered last, so its button is the last with `name`. */
async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

async function exchangeMessage(senderPage: Page, recipientPage: Page, body: string) {
  await getComposer(senderPage).fill(body);
  await clickButtons(senderPage, 'Send');
  await expect(getVisibleText(recipientPage, body)).toBeVisible();
}

async function deleteAccount(page: Page) {
  await clickButtons(page, 'Delete my account', 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
}

test('a block ends the chat for both sides, and an unblock reopens it', async ({ openApp }) => {
  const { studentPage, recruiterPage } = await openBothSides(openApp);
  await expect(getComposer(recruiterPage)).toBeVisible();

  await clickButtons(studentPage, 'Report or block', 'Block this company', 'Block');

  await expect(studentPage.getByText('You blocked this company.')).toBeVisible();
  await expect(
    recruiterPage.getByText('This ended because contact between you was turned off.'),
  ).toBeVisible();
  await expect(getComposer(recruiterPage)).toBeHidden();

  await clickButtons(studentPage, 'Unblock');
  await expect(studentPage.getByText('Unblock this company?')).toBeVisible();
  await clickButtons(studentPage, 'Unblock');

  await exchangeMessage(recruiterPage, studentPage, 'Welcome back');
});

test("a student's deletion ends their logins, and erases them from the recruiter's open chat", async ({
  openApp,
}) => {
  const { student, studentPage, recruiterPage } = await openBothSides(openApp);
  await exchangeMessage(studentPage, recruiterPage, 'Do I need a suit?');

  await deleteAccount(await openApp({ userId: student.id, path: '/account/delete' }));

  await expect(studentPage.getByRole('button', { name: 'Try it' })).toBeVisible();
  await expect(getVisibleText(recruiterPage, 'deleted user')).toBeVisible();
  await expect(getVisibleText(recruiterPage, 'This message was deleted')).toBeVisible();
  await expect(recruiterPage.getByText('Do I need a suit?')).toHaveCount(0);
  await expect(getVisibleText(recruiterPage, student.fullName)).toHaveCount(0);
  await expect(getComposer(recruiterPage)).toBeHidden();
});

test("a deleted recruiter's chat goes on with a colleague", async ({ openApp }) => {
  const { company, thread, recruiter, studentPage, recruiterPage } = await openBothSides(openApp);
  const colleague = await createRecruiter(backendContext, { companyId: company.id, isAdmin: true });
  await exchangeMessage(recruiterPage, studentPage, 'Come as you are.');

  await recruiterPage.goto('/account/delete');
  await deleteAccount(recruiterPage);

  await expect(getVisibleText(studentPage, 'deleted user')).toBeVisible();
  await expect(studentPage.getByText('Come as you are.')).toHaveCount(0);
  await expect(studentPage.getByText(recruiter.displayName)).toHaveCount(0);
  const colleaguePage = await openApp({ userId: colleague.id, path: `/threads/${thread.id}` });
  await exchangeMessage(colleaguePage, studentPage, "I'll take over from here.");
});
