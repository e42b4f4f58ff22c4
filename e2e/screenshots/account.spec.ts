import { LEGAL_PAGE_NAMES } from '@engawa/core';
import { buildOperatorConfig } from '../../dev/backend/operatorConfig';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { markAccountDeleted } from '../../functions/src/account/deleteAccount';
import { createUpcomingMeeting } from '../../test/support/account';
import { backendContext } from '../../test/support/backendContext';
import { createChat, createMessage } from '../../test/support/chat';
import { createCompany, createRecruiter, createStudent } from '../../test/support/creators';
import { createOffer, createPairBlock, createParties } from '../../test/support/interests';
import { TEST_BACKEND } from '../../test/support/testBackend';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test("a student's account", async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/account' });
  await expect(page.getByText(t('account.export.title'))).toBeVisible();
  await captureScreen(page, 'account-menu');

  await page.getByRole('button', { name: t('account.deletion.title') }).click();
  await expect(page.getByText(t('account.deletion.deletedHeading'))).toBeVisible();
  await captureScreen(page, 'account-delete');

  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await expect(page.getByText(t('account.deletion.confirmTitle'))).toBeVisible();
  await captureScreen(page, 'account-delete-confirmation');
});

test('a suspended account', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, {}, { isSuspended: true });
  const page = await openApp({ userId: student.id });
  await page.getByRole('button', { name: t('myPage.privacyAndAccount') }).click();
  await expect(page.getByText(t('account.export.title'))).toBeVisible();
  await captureScreen(page, 'account-menu-suspended');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('account.deletion.title') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'account-delete-error');
});

test("an admin's deletion", async ({ openApp, t }) => {
  const { id: companyId } = await createCompany(backendContext);
  const admin = await createRecruiter(backendContext, { companyId, isAdmin: true });
  const page = await openApp({ userId: admin.id, path: '/account/delete' });
  await expect(page.getByText(t('account.deletion.closesCompany'))).toBeVisible();
  await captureScreen(page, 'account-delete-company');

  await createRecruiter(backendContext, { companyId });
  await page.reload();
  await expect(page.getByText(t('account.deletion.handover.title'))).toBeVisible();
  await captureScreen(page, 'account-delete-handover');
});

test('reporting and blocking from a chat', async ({ openApp, t }) => {
  const chat = await createChat(backendContext);
  await createUpcomingMeeting(backendContext, chat);
  const page = await openApp({ userId: chat.student.id, path: `/threads/${chat.thread.id}` });
  await page.getByRole('button', { name: t('account.safetyMenu') }).click();
  const reportButton = page.getByRole('button', { name: t('account.report.student.title') });
  await expect(reportButton).toBeInViewport();
  await captureScreen(page, 'account-safety-menu');

  await reportButton.click();
  await page.getByRole('button', { name: t('account.report.send') }).click();
  await expect(page.getByText(t('account.report.reasonMissing'))).toBeVisible();
  await captureScreen(page, 'account-report-invalid');

  await page.getByRole('radio', { name: t('account.report.reasons.spam') }).click();
  await captureScreen(page, 'account-report');

  await page.getByRole('button', { name: t('account.report.send') }).click();
  await expect(page.getByText(t('account.report.sentTitle'))).toBeVisible();
  await captureScreen(page, 'account-report-sent');

  await page.getByRole('button', { name: t('account.block.student.label') }).click();
  await expect(page.getByText(t('account.block.student.title'))).toBeVisible();
  await captureScreen(page, 'account-block-confirmation');

  await page.getByRole('button', { name: t('account.block.action'), exact: true }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByText(t('account.closure.blocked'))).toBeVisible();
  await captureScreen(page, 'account-chat-blocked');
});

test('the list of blocks', async ({ openApp, t }) => {
  const parties = await createParties(backendContext);
  const page = await openApp({ userId: parties.student.id, path: '/account/blocks' });
  await expect(page.getByText(t('account.blockList.student.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'account-blocks-empty');

  await createPairBlock(backendContext, parties, 'student');
  await expect(page.getByText(parties.company.name).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'account-blocks');
});

test('a blocked student, for both sides', async ({ openApp, t }) => {
  const parties = await createParties(backendContext);
  await createOffer(backendContext, parties);
  await createPairBlock(backendContext, parties, 'recruiter');
  const recruiterPage = await openApp({
    userId: parties.recruiter.id,
    path: `/students/${parties.student.id}`,
  });
  await expect(recruiterPage.getByText(t('account.block.recruiter.notice'))).toBeVisible();
  await captureScreen(recruiterPage, 'account-student-blocked');

  const studentPage = await openApp({ userId: parties.student.id, path: '/offers' });
  await expect(studentPage.getByText(t('account.closure.blocked'))).toBeVisible();
  await captureScreen(studentPage, 'account-offer-ended');
});

test("a deleted student's chat", async ({ openApp, t }) => {
  const { student, recruiter, thread } = await createChat(backendContext);
  await createMessage(backendContext, thread, student);
  await createMessage(backendContext, thread, recruiter, { body: 'Thanks for getting in touch!' });
  await markAccountDeleted(backendContext, student.id, { closesCompany: false });
  const page = await openApp({ userId: recruiter.id, path: `/threads/${thread.id}` });
  await expect(page.getByText(t('chat.deletedMessage')).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'account-chat-deleted-user');
});

test('the legal pages', async ({ page }) => {
  for (const pageName of LEGAL_PAGE_NAMES) {
    await page.goto(`${buildOperatorConfig(TEST_BACKEND).webUrl}/${pageName}`);
    await captureScreen(page, `account-page-${pageName}`);
  }
  await page.getByRole('navigation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-page-contact');
});
