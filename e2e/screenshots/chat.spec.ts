import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createChat, createMessage, createMessages } from '../../test/support/chat';
import { createStudent } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { getMessageList, scrollMessages, sendPhoto } from '../harness/chatSteps';
import { expect, test } from '../harness/fixtures';

const DEMO_CHAT_PATH = '/threads/minamolabs_sora-aoki';
const OFFER_TEXT = 'I read about your festival food stall. Would you like to hear what we are building?';

function getComposer(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('chat.messageLabel') });
}

test('Talk, with a draft and offline', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/talk' });
  await expect(page.getByText('Minamo Labs')).toBeVisible();
  await expect(page.locator('img').first()).toBeVisible();
  await captureScreen(page, 'talk');

  await page.getByRole('button', { name: /Shiori/ }).click();
  await getComposer(page, t).fill('I also wanted to ask about');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'talk-offline');
});

test("a recruiter's Talk and chat", async ({ openApp }) => {
  const page = await openApp({ userId: DEMO_LOGINS.recruiter, path: '/talk' });
  const row = page.getByRole('button', { name: /Sora Aoki/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'talk-recruiter');

  await row.click();
  await expect(getMessageList(page).getByText('Yuto Hoshino').first()).toBeAttached();
  await captureScreen(page, 'chat-recruiter');
});

test('Talk without threads', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/talk' });
  await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
  await captureScreen(page, 'talk-empty');
});

test('a chat with meeting times, online and offline', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: DEMO_CHAT_PATH });
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'chat');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('a new chat, the copy sheet, and a draft over the limit', async ({ openApp, t }) => {
  const { thread, student, recruiter } = await createChat(backendContext);
  const origin = { kind: 'offer', senderId: recruiter.id, text: OFFER_TEXT };
  await backendContext.firestore.doc(`threads/${thread.id}`).update({ origin });
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await expect(getMessageList(page).getByText(recruiter.displayName)).toBeVisible();
  await captureScreen(page, 'chat-new');

  await getMessageList(page).getByText(OFFER_TEXT).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: t('chat.copy') })).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'chat-copy');
  await page.getByRole('button', { name: t('chat.copy') }).click();

  await getComposer(page, t).fill('A long question. '.repeat(240));
  await captureScreen(page, 'chat-too-long');
});

test('a link, a photo and a failed message', async ({ openApp, t }) => {
  const { thread, student, recruiter } = await createChat(backendContext);
  await createMessage(backendContext, thread, recruiter, {
    body: '詳しくはhttps://aoba.example/internをご覧ください。',
  });
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });

  await sendPhoto(page, t);
  await expect(page.getByRole('button', { name: t('chat.openPhoto'), disabled: false })).toBeVisible();
  await page.route('**/createUploadUrl', (route) => route.abort());
  await sendPhoto(page, t);
  await expect(page.getByRole('button', { name: t('chat.tryAgain') })).toBeVisible();
  await captureScreen(page, 'chat-failed');
});

test('a new message while older ones are in view', async ({ openApp, t }) => {
  const { thread, student, recruiter } = await createChat(backendContext);
  await createMessages(backendContext, thread, recruiter, 30);
  const page = await openApp({ userId: student.id, path: `/threads/${thread.id}` });
  await expect(getMessageList(page).getByText('Message 30')).toBeInViewport();
  await scrollMessages(page, -150);
  await expect(page.getByRole('button', { name: t('chat.jumpToLatest') })).toBeVisible();
  await createMessage(backendContext, thread, recruiter);
  await expect(page.getByRole('button', { name: t('chat.newMessages') })).toBeVisible();
  await captureScreen(page, 'chat-new-messages');
});

test('a chat with a deleted student', async ({ openApp, t }) => {
  const { thread, student, recruiter } = await createChat(backendContext, {
    studentName: '',
    isOpen: false,
    closureReason: 'student_deleted',
  });
  await createMessage(backendContext, thread, recruiter, {
    body: 'Do you have any questions?',
    sentAt: Date.now() - 1,
  });
  await createMessage(backendContext, thread, student, { body: '', isDeleted: true });
  const page = await openApp({ userId: recruiter.id, path: `/threads/${thread.id}` });
  await expect(getMessageList(page).getByText(t('chat.deletedMessage'))).toBeVisible();
  await captureScreen(page, 'chat-deleted-user');
});

test('a chat that is loading, and offline with nothing saved', async ({ openApp, t }) => {
  const { student, company } = await createChat(backendContext);
  const page = await openApp({ userId: student.id, path: '/talk' });
  const row = page.getByRole('button', { name: company.name });
  await expect(row).toBeVisible();
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await row.click();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await page.context().setOffline(true);
  await expect(page.getByText(t('errors.offline')).last()).toBeVisible();
  await captureScreen(page, 'chat-offline-unsaved');
});

test('a chat that does not exist', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/threads/missing_sora-aoki' });
  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await captureScreen(page, 'chat-not-found');
});
