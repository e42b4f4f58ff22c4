import { test } from '@playwright/test';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { backendContext } from '../../test/support/backendContext';

test('seed the demo data', async () => {
  const demoUser = await backendContext.firestore.doc(`users/${DEMO_LOGINS.student}`).get();
  if (!demoUser.exists)
    await seedDemoData(backendContext, process.env.ENGAWA_DEMO_LANGUAGE === 'ja' ? 'ja' : 'en');
});
