import { backendContext } from '../../test/support/backendContext';

/** Search lists the newest company first, so those that earlier tests created would hide the demo data. */
export async function backdateFixtureCompanies() {
  const entries = await backendContext.firestore.collection('companySearchIndex').get();
  const fixtureEntries = entries.docs.filter(({ id }) => id.startsWith('company-'));
  await Promise.all(fixtureEntries.map(({ ref }) => ref.update({ createdAt: new Date(0) })));
}
