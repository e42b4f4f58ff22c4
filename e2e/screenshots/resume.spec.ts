import { EMPTY_RESUME, RESUME_SECTIONS, type ResumeSectionName } from '@engawa/core';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backendContext } from '../../test/support/backendContext';
import { createStudent } from '../../test/support/creators';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function openSection(page: Page, t: TFunction, section: ResumeSectionName) {
  await page.getByRole('button', { name: new RegExp(`^${t(`resume.sections.${section}.title`)}`) }).click();
  await expect(getButton(page, t('common.done'))).toBeVisible();
}

async function openPreview(page: Page, t: TFunction) {
  await getButton(page, t('resumePdf.export')).click();
  await expect(page.getByTitle(t('resumePdf.previewLabel'))).toBeVisible();
  await expect(getButton(page, t('resumePdf.export'))).toBeEnabled();
}

test('a filled résumé and its sections', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  await expect(getButton(page, t('resumePdf.export'))).toBeVisible();
  await captureScreen(page, 'resume');
  await getButton(page, t('media.addTitle.any')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'resume-end');

  for (const section of RESUME_SECTIONS) {
    await openSection(page, t, section);
    await captureScreen(page, `resume-${section}`);
    await getButton(page, t('common.back')).click();
  }
});

test('the PDF preview', async ({ openApp, t }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, path: '/resume' });
  await openPreview(page, t);
  await captureScreen(page, 'resume-preview');

  await page.getByRole('tab', { name: t('resumePdf.template.english') }).click();
  await captureScreen(page, 'resume-preview-english');
});

test('an empty, hidden résumé', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { ...EMPTY_RESUME, visible: false });
  const page = await openApp({ userId: student.id, path: '/resume' });
  await expect(getButton(page, t('resumePdf.export'))).toBeVisible();
  await captureScreen(page, 'resume-empty');

  await openSection(page, t, 'education');
  await captureScreen(page, 'resume-education-empty');
  await getButton(page, t('common.back')).click();

  await openSection(page, t, 'qualifications');
  await captureScreen(page, 'resume-qualifications-empty');
  await getButton(page, t('resume.qualifications.add')).click();
  await captureScreen(page, 'resume-qualifications-suggestions');
  await getButton(page, t('common.back')).click();

  await openPreview(page, t);
  await captureScreen(page, 'resume-preview-incomplete');
  await getButton(page, t('resumePdf.export')).click();
  await expect(page.getByText(t('resumePdf.hidden.title'))).toBeVisible();
  await captureScreen(page, 'resume-preview-hidden');
});

test('basic info with errors and suggestions', async ({ openApp, t }) => {
  const student = await createStudent(backendContext, { gradYear: null });
  const page = await openApp({ userId: student.id, path: '/resume' });
  await openSection(page, t, 'basicInfo');
  await page.getByLabel(t('resume.fields.kana')).fill('佐藤 花');
  await getButton(page, t('common.done')).click();
  await expect(page.getByText(t('validation.kana'))).toBeVisible();
  await captureScreen(page, 'resume-basicInfo-invalid');

  await page.getByLabel(t('resume.fields.postalCode')).fill('4980000');
  await expect(page.getByText('愛知県弥富市')).toBeVisible();
  await captureScreen(page, 'resume-basicInfo-addresses');
  await page.getByText('愛知県弥富市').click();
  await page.getByLabel(t('resume.fields.gender')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'resume-basicInfo-end');

  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'resume-unsaved');
});

test('a draft that is offline, in conflict and refused', async ({ openApp, t }) => {
  const student = await createStudent(backendContext);
  const profileReference = backendContext.firestore.doc(`studentProfiles/${student.id}`);
  const page = await openApp({ userId: student.id, path: '/resume' });
  await openSection(page, t, 'selfPr');
  await page.context().setOffline(true);
  await page.getByLabel(t('resume.fields.selfPr')).fill('I doubled the sales of our festival food stall.');
  await expect(page.getByText(t('resume.drafts.offline'))).toBeVisible();
  await captureScreen(page, 'resume-draft-offline');

  await profileReference.update({ selfPr: 'Written on a tablet', 'revisions.selfPr': 1 });
  await page.context().setOffline(false);
  await expect(page.getByText(t('resume.drafts.conflict'))).toBeVisible();
  await captureScreen(page, 'resume-draft-conflict');
  await getButton(page, t('resume.drafts.showStored')).click();
  await expect(page.getByText('Written on a tablet')).toBeVisible();
  await captureScreen(page, 'resume-draft-other-version');
  await getButton(page, t('resume.drafts.useStored.label')).click();
  await getButton(page, t('common.cancel')).click();

  // The rules refuse every update of a profile whose photo is under another student's prefix.
  await profileReference.update({ photoKey: 'students/other/photo.jpg' });
  await getButton(page, t('resume.drafts.keepDraft.label')).click();
  await getButton(page, t('resume.drafts.replace')).click();
  await expect(page.getByText(t('resume.drafts.keptOnDevice'))).toBeVisible();
  await captureScreen(page, 'resume-draft-refused');
});
