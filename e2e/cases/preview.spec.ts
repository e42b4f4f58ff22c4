import { backendContext } from '../../test/support/backendContext';
import { generatePhoneNumber } from '../../test/support/builders';
import { createStudent } from '../../test/support/creators';
import { expect, test } from '../harness/fixtures';

test('a login survives a reload', async ({ openApp }) => {
  const student = await createStudent(backendContext);
  const page = await openApp({ userId: student.id, path: '/talk' });
  await expect(page.getByRole('tab', { name: 'Talk', selected: true })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Talk', selected: true })).toBeVisible();
});

test('the dev bar shows a new SMS', async ({ openApp }) => {
  const page = await openApp({ hasDevBar: true, viewport: { width: 1200, height: 800 } });
  await page.waitForResponse('**/sms');

  await backendContext.smsSender.send(generatePhoneNumber(), 'Your code is 123456');

  await expect(page.getByRole('toolbar')).toContainText('123456');
});
