import type { Page } from '@playwright/test';
import { generatePhoneNumber } from '../../test/support/builders';
import { readVerificationCode } from '../../test/support/testBackend';

/** From the phone step to the role step, in English. */
async function verifyNewPhoneNumber(page: Page) {
  const phone = generatePhoneNumber();
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
  await page.getByLabel('6-digit code').fill((await readVerificationCode(phone))!);
}

/** From the phone step to the end of sign-up. */
export async function signUpAsStudent(page: Page, { fullName }: { fullName: string }) {
  await verifyNewPhoneNumber(page);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('School', { exact: true }).fill('Seiran University');
  await page.getByRole('button', { name: 'Graduation year' }).click();
  await page.getByRole('radio', { name: `Class of ${new Date().getFullYear() + 1}` }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}

/** From the phone step to the recruiter's tabs. */
export async function joinCompany(
  page: Page,
  { inviteCode, displayName }: { inviteCode: string; displayName: string },
) {
  await verifyNewPhoneNumber(page);
  await page.getByRole('radio', { name: "I'm a recruiter" }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}
