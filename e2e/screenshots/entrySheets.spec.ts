import { PROMPT_NAMES } from '@engawa/core';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { createEntrySheet } from '../../test/support/entrySheets';
import { captureScreen, saveScreenshot } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test('entry sheet list', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/entry-sheets' });
  await expect(page.getByText('My usual answers')).toBeVisible();
  await captureScreen(page, 'entry-sheets');

  await page.getByRole('button', { name: t('entrySheets.actions', { title: 'My usual answers' }) }).click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await expect(page.getByText(t('entrySheets.deleteMessage'))).toBeVisible();
  await captureScreen(page, 'entry-sheets-delete');
});

test('entry sheet list after a duplication', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const { title } = await createEntrySheet(backendContext, student.id);
  const page = await openApp({ userId: student.id, path: '/entry-sheets' });

  await page.getByRole('button', { name: t('entrySheets.actions', { title }) }).click();
  await page.getByRole('button', { name: t('entrySheets.duplicate') }).click();
  await expect(page.getByText(t('entrySheets.duplicated'))).toBeVisible();
  await saveScreenshot(page, 'entry-sheets-duplicated');
});

test('entry sheet editor', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/entry-sheets/minamo-sheet' });
  await page.getByRole('textbox', { name: t('guidance.yourAnswer') }).focus();
  await captureScreen(page, 'entry-sheet');

  await page.getByRole('button', { name: t('guidance.reuse.label') }).click();
  await expect(page.getByText('What are you studying?')).toBeVisible();
  await captureScreen(page, 'entry-sheet-reuse');
});

test('first entry sheet, from the prompts', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/entry-sheets' });
  await expect(page.getByText(t('entrySheets.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'entry-sheets-empty');

  await page.getByRole('button', { name: t('entrySheets.create') }).click();
  await page.getByRole('checkbox', { name: t('guidance.topics.effort.name') }).click();
  await captureScreen(page, 'entry-sheet-new');

  await page.getByRole('button', { name: t('entrySheets.start') }).click();
  await page.getByRole('button', { name: t('guidance.showExample') }).click();
  await page.getByText(t('guidance.topics.effort.result.example')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'entry-sheet-example');

  await page.getByRole('button', { name: t('guidance.startPrompts') }).click();
  await expect(page.getByText(t('guidance.topics.effort.point.prompt'))).toBeVisible();
  await captureScreen(page, 'guided-prompt');

  for (const name of PROMPT_NAMES) {
    await page
      .getByRole('textbox', { name: t('guidance.yourAnswer') })
      .fill(t(`guidance.topics.effort.${name}.example`));
    await page
      .getByRole('button', { name: t(name === 'result' ? 'guidance.seeDraft' : 'common.next'), exact: true })
      .click();
  }
  await captureScreen(page, 'guided-draft');

  await page.getByRole('button', { name: t('guidance.useDraft') }).click();
  await page.getByRole('button', { name: t('entrySheets.review') }).click();
  await expect(page.getByText(t('resume.drafts.saved'), { exact: true })).toBeVisible();
  await captureScreen(page, 'entry-sheet-review');

  await page.getByRole('button', { name: t('entrySheets.addQuestion') }).click();
  await page.getByRole('button', { name: t('guidance.topics.hobbies.name') }).click();
  await captureScreen(page, 'entry-sheet-question');
});

test('entry sheet with warnings', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  await createEntrySheet(backendContext, student.id, { companyName: 'こもれび食品株式会社' });
  const entrySheet = await createEntrySheet(backendContext, student.id, {
    title: 'しおりブックス',
    companyName: '株式会社しおりブックス',
    questions: [
      {
        q: '当社を志望する理由を教えてください。',
        a: 'こもれび食品の商品が好きで、御社で企画の仕事に挑戦したいと考えました。',
        characterLimit: 30,
      },
      { q: '趣味・特技を教えてください。', a: '趣味は料理です。', characterLimit: 120 },
    ],
  });
  const page = await openApp({ userId: student.id, path: `/entry-sheets/${entrySheet.id}` });
  await expect(page.getByText(t('guidance.warnings.spokenHonorific'))).toBeVisible();
  await captureScreen(page, 'entry-sheet-warnings');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: t('guidance.yourAnswer') }).press('Delete');
  await page.getByRole('button', { name: t('entrySheets.allQuestions') }).click();
  await expect(page.getByText(t('resume.drafts.offline'))).toBeVisible();
  await captureScreen(page, 'entry-sheet-review-offline');
});

test('entry sheet that was deleted', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/entry-sheets/deleted' });
  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await captureScreen(page, 'entry-sheet-not-found');
});
