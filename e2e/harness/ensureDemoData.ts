import { expect } from '@playwright/test';
import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { backendContext } from '../../test/support/backendContext';

const { firestore } = backendContext;

async function countUnindexedCompanies() {
  const companies = await firestore.collection('companies').where('status', '==', 'active').get();
  const entries = await firestore.getAll(
    ...companies.docs.map(({ id }) => firestore.doc(`companySearchIndex/${id}`)),
  );
  return entries.filter((entry) => !entry.exists).length;
}

/** Seeds this worker's backend, unless an earlier worker has, and waits for the search index. */
export async function ensureDemoData() {
  const demoUser = await firestore.doc(`users/${DEMO_LOGINS.student}`).get();
  if (demoUser.exists) return;

  await seedDemoData(backendContext, process.env.ENGAWA_DEMO_LANGUAGE === 'ja' ? 'ja' : 'en');

  await expect.poll(countUnindexedCompanies, { timeout: 60_000 }).toBe(0);
}
