import type { Page } from '@playwright/test';
import { backendContext } from '../../test/support/backendContext';
import { createChat, createMessage, createMessages } from '../../test/support/chat';
import { getMessageList, scrollMessages, sendPhoto, sendText } from '../harness/chatSteps';
import { expect, test } from '../harness/fixtures';

const OFFLINE_BANNER = "You're offline. Showing what was saved.";

async function openBothSides(openApp: (options: { userId: string; path: string }) => Promise<Page>) {
  const { student, recruiter, thread } = await createChat(backendContext);
  const path = `/threads/${thread.id}`;
  return {
    studentPage: await openApp({ userId: student.id, path }),
    recruiterPage: await openApp({ userId: recruiter.id, path }),
  };
}

test('two users exchange text and see read marks', async ({ openApp }) => {
  const { studentPage, recruiterPage } = await openBothSides(openApp);

  await sendText(studentPage, 'What is a normal day like?');
  await expect(getMessageList(recruiterPage).getByText('What is a normal day like?')).toBeInViewport();
  await expect(getMessageList(studentPage).getByText('Read', { exact: true })).toBeVisible();

  await sendText(recruiterPage, 'We start with tea.');
  await expect(getMessageList(studentPage).getByText('We start with tea.')).toBeInViewport();
  await expect(getMessageList(recruiterPage).getByText('Read', { exact: true })).toBeVisible();
});

test('an image reaches the other side and opens full screen', async ({ openApp, t }) => {
  const { studentPage, recruiterPage } = await openBothSides(openApp);

  await sendPhoto(studentPage, t);
  await recruiterPage.getByRole('button', { name: 'Open photo' }).click();

  await expect(recruiterPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a chat catches up after the network returns', async ({ openApp }) => {
  const { studentPage, recruiterPage } = await openBothSides(openApp);
  await studentPage.getByRole('textbox', { name: 'Message' }).fill('Typed in a tunnel');
  const sendButton = studentPage.getByRole('button', { name: 'Send', exact: true });

  await studentPage.context().setOffline(true);
  await expect(studentPage.getByText(OFFLINE_BANNER).last()).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await sendText(recruiterPage, 'Sent meanwhile');

  await studentPage.context().setOffline(false);
  await expect(getMessageList(studentPage).getByText('Sent meanwhile')).toBeVisible();
  await sendButton.click();
  await expect(getMessageList(recruiterPage).getByText('Typed in a tunnel')).toHaveCount(1);
});

test('two users arrange a meeting', async ({ openApp }) => {
  const { studentPage, recruiterPage } = await openBothSides(openApp);

  await recruiterPage.getByRole('button', { name: 'Suggest times' }).click();
  await recruiterPage.getByRole('textbox', { name: 'Meeting link' }).fill('https://meet.example/aoba');
  await recruiterPage.getByRole('button', { name: 'Time 1' }).click();
  await recruiterPage.getByRole('dialog').getByLabel('Time 1').fill('2099-01-13T16:00');
  await recruiterPage.getByRole('button', { name: 'Done' }).click();
  await recruiterPage.getByRole('button', { name: 'Add a time' }).click();
  await recruiterPage.getByRole('button', { name: 'Send times' }).click();

  await studentPage.getByRole('radio', { name: 'Wed 14 Jan, 16:00' }).click();
  await studentPage.getByRole('button', { name: 'Confirm' }).click();

  for (const page of [studentPage, recruiterPage]) {
    await expect(getMessageList(page).getByText('Confirmed Wed 14 Jan, 16:00')).toBeInViewport();
    await expect(page.getByRole('link', { name: 'https://meet.example/aoba' })).toBeVisible();
  }
});

test("order follows the server when a device's clock is 10 minutes behind", async ({ openApp }) => {
  const { student, recruiter, thread } = await createChat(backendContext);
  await createMessage(backendContext, thread, recruiter, { body: 'Question' });
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await page.clock.setSystemTime(Date.now() - 600_000);

  await sendText(page, 'Answer');
  await expect(page.getByText('Sending')).toBeHidden();

  const [question, answer] = await Promise.all(
    ['Question', 'Answer'].map((text) => getMessageList(page).getByText(text).boundingBox()),
  );
  expect(answer!.y).toBeGreaterThan(question!.y);
});

test('the list stays still when a message arrives while older ones are in view', async ({ openApp }) => {
  const { student, recruiter, thread } = await createChat(backendContext);
  await createMessages(backendContext, thread, recruiter, 40);
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await expect(getMessageList(page).getByText('Message 40')).toBeInViewport();
  const oldMessage = getMessageList(page).getByText('Message 1', { exact: true });
  await expect(async () => {
    await scrollMessages(page, -400);
    await expect(oldMessage).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const expectedBox = await oldMessage.boundingBox();

  await createMessage(backendContext, thread, recruiter, { body: 'Latest' });
  await expect(page.getByRole('button', { name: 'New messages' })).toBeVisible();

  expect(await oldMessage.boundingBox()).toEqual(expectedBox);
  await page.getByRole('button', { name: 'New messages' }).click();
  await expect(getMessageList(page).getByText('Latest')).toBeInViewport();
});
