import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { isRequiredPostingTerm, POSTING_TERMS } from '@engawa/core';
import type { Page } from '@playwright/test';
import { LOOPBACK_HOST } from '../../dev/backend/backendConfig';
import { backendContext } from '../../test/support/backendContext';
import { generateId } from '../../test/support/builders';
import { createStudent } from '../../test/support/creators';
import { TEST_BACKEND } from '../../test/support/testBackend';
import { expect, test } from '../harness/fixtures';
import { joinCompany } from '../harness/signUpSteps';

const POSTING_TITLE = 'Lighthouse engineer';
const STUDENT_NAME = '髙﨑 𠮷乃';

/** Runs the operator's command against the test backend, and returns the admin's invite code. */
async function runCreateCompany(name: string) {
  const commandArguments = [
    'create-company',
    '--name',
    name,
    '--industry',
    'energy',
    '--prefecture',
    'chiba',
  ];
  const { stdout } = await promisify(execFile)('npm', ['run', 'operator', '--', ...commandArguments], {
    env: {
      ...process.env,
      GCLOUD_PROJECT: TEST_BACKEND.projectId,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_BACKEND.ports.firestore}`,
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  return stdout.match(/Admin invite code: (\S+)/)![1]!;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: fieldLabel }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

test('a new company goes from its invite to an interview', async ({ openApp, t }) => {
  const companyName = generateId('Todai');
  const school = generateId('Misaki');
  const student = await createStudent(backendContext, { fullName: STUDENT_NAME, school });
  const inviteCode = await runCreateCompany(companyName);
  const adminPage = await openApp();
  const studentPage = await openApp({ userId: student.id });

  await test.step('the admin joins by invite', async () => {
    await pressButton(adminPage, 'Sign up');
    await joinCompany(adminPage, { inviteCode, displayName: 'Nagi Umino' });
  });

  await test.step('publishes a posting', async () => {
    await openTab(adminPage, 'Applications');
    await pressButton(adminPage, 'Create a posting');
    await adminPage.getByRole('textbox', { name: 'Title' }).fill(POSTING_TITLE);
    await selectOption(adminPage, 'Employment type', 'Full-time');
    await selectOption(adminPage, 'Job type', 'Engineering');
    await adminPage.getByRole('textbox', { name: 'Description' }).fill('Keep the lamp turning.');
    for (const term of POSTING_TERMS.filter(isRequiredPostingTerm)) {
      await adminPage
        .getByRole('textbox', { name: t(`postings.term.${term}`), exact: true })
        .fill('As agreed');
    }
    await pressButton(adminPage, 'Publish');
    await expect(adminPage.getByRole('heading', { name: 'Postings' })).toBeVisible();
    await pressButton(adminPage, 'Back');
  });

  await test.step('finds a student and sends an offer', async () => {
    await openTab(adminPage, 'Students');
    await adminPage.getByPlaceholder('School or keyword').fill(school);
    await adminPage.getByRole('button', { name: school }).click();
    await pressButton(adminPage, 'Send offer');
    await adminPage.getByRole('textbox', { name: 'Message' }).fill('Do you like the sea?');
    await pressButton(adminPage, 'Send offer');
    await expect(adminPage.getByText('Offer sent').first()).toBeVisible();
    await pressButton(adminPage, 'Back');
  });

  await test.step('the student gets the offer and applies', async () => {
    await openTab(studentPage, 'Offers');
    await expect(studentPage.getByText('Do you like the sea?').first()).toBeVisible();
    await studentPage
      .getByRole('button', { name: companyName })
      .filter({ hasNotText: 'New offer' })
      .first()
      .click();
    await studentPage.getByRole('button', { name: POSTING_TITLE }).click();
    await pressButton(studentPage, 'Apply');
    await pressButton(studentPage, 'Review');
    await pressButton(studentPage, 'Submit application');
    await pressButton(studentPage, 'View application');
  });

  await test.step('the admin exports the applicants', async () => {
    await openTab(adminPage, 'Applications');
    const downloadPromise = adminPage.waitForEvent('download');
    await pressButton(adminPage, 'Export CSV');
    const csv = await readFile(await (await downloadPromise).path(), 'utf8');
    expect(csv).toMatch(new RegExp(`^\uFEFFName,.*\r\n${STUDENT_NAME},.*,090-\\d{4}-\\d{4},`));
  });

  await test.step('moves the application to interview, which opens the chat for both', async () => {
    await adminPage.getByLabel(`Status of ${STUDENT_NAME}`).selectOption('interview');
    await expect(
      adminPage.getByText(`You invited them to an interview for “${POSTING_TITLE}”`),
    ).toBeVisible();
    await pressButton(studentPage, 'Open chat');
    await expect(
      studentPage.getByText(`You were invited to an interview for “${POSTING_TITLE}”`),
    ).toBeVisible();
  });
});
