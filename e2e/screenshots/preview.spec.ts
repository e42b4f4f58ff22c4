import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { backdateFixtureCompanies } from '../harness/backdateFixtureCompanies';
import { captureScreen } from '../harness/captureScreen';
import { expect, test } from '../harness/fixtures';

test.beforeAll(backdateFixtureCompanies);

test('the preview with its dev bar', async ({ openApp }) => {
  const page = await openApp({ userId: DEMO_LOGINS.student, hasDevBar: true });
  await expect(page.getByRole('tab', { selected: true }).last()).toBeVisible();
  await captureScreen(page, 'preview');
});
