import { describe, expect, it } from 'vitest';
import type { ServerContext } from '../../../functions/src/runtime/ServerContext';
import { pruneExpiredPostings } from '../../../functions/src/search/pruneExpiredPostings';
import { updateCompanySearchIndex } from '../../../functions/src/search/updateCompanySearchIndex';
import { backendContext } from '../../support/backendContext';
import { createTestContext } from '../../support/createTestContext';
import { createCompany, createPosting } from '../../support/creators';
import { createListedCompany } from '../../support/search';

const POLL_OPTIONS = { timeout: 45_000 };

async function readEntry({ firestore }: ServerContext, companyId: string) {
  return (await firestore.doc(`companySearchIndex/${companyId}`).get()).data();
}

async function readPostingTitles(context: ServerContext, companyId: string) {
  return (await readEntry(context, companyId))?.postings.map(({ title }: { title: string }) => title);
}

describe('updateCompanySearchIndex', () => {
  it('lists only open postings, newest first', async () => {
    const context = createTestContext();

    const { company } = await createListedCompany(context, {}, [
      { title: 'Older', createdAt: 1 },
      { title: 'Newer', createdAt: 2 },
      { title: 'Draft', status: 'draft' },
      { title: 'Closed', status: 'closed' },
      { title: 'Expired', deadline: '2020-01-01' },
    ]);

    expect(await readPostingTitles(context, company.id)).toEqual(['Newer', 'Older']);
  });

  it('copies replyTimeDays', async () => {
    const context = createTestContext();

    const { company } = await createListedCompany(context, { replyTimeDays: 2 });

    expect(await readEntry(context, company.id)).toMatchObject({ replyTimeDays: 2 });
  });

  it.each(['suspended', 'closed'])('removes a company whose status is %s', async (status) => {
    const context = createTestContext();
    const { company } = await createListedCompany(context);
    await context.firestore.doc(`companies/${company.id}`).update({ status });

    await updateCompanySearchIndex(context, company.id);

    expect(await readEntry(context, company.id)).toBeUndefined();
  });
});

describe('pruneExpiredPostings', () => {
  it('removes the postings whose deadline has passed in Japan', async () => {
    const context = createTestContext();
    context.setNow('2027-01-10T12:00:00+09:00');
    const { company } = await createListedCompany(context, {}, [
      { title: 'Yesterday', deadline: '2027-01-14' },
      { title: 'Today', deadline: '2027-01-15' },
    ]);
    context.setNow('2027-01-15T00:05:00+09:00');

    await pruneExpiredPostings(context);

    expect(await readPostingTitles(context, company.id)).toEqual(['Today']);
  });
});

describe('the triggers', () => {
  it('index a new company with its posting', async () => {
    const company = await createCompany(backendContext);

    await createPosting(backendContext, { companyId: company.id, title: 'New' });

    await expect.poll(() => readPostingTitles(backendContext, company.id), POLL_OPTIONS).toEqual(['New']);
  });

  it('remove a posting that is closed', async () => {
    const { company, postings } = await createListedCompany(backendContext, {}, [{}]);

    await backendContext.firestore.doc(`postings/${postings[0]!.id}`).update({ status: 'closed' });

    await expect.poll(() => readPostingTitles(backendContext, company.id), POLL_OPTIONS).toEqual([]);
  });
});
