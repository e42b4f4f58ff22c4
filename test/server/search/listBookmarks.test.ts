import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { listBookmarks } from '../../../functions/src/search/listBookmarks';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createPosting, createStudent } from '../../support/creators';
import { createBookmarks } from '../../support/search';

const context = createTestContext();

it('lists each bookmark once, newest first, when one is removed between two pages', async () => {
  const { id } = await createStudent(context);
  const targetIds = range(30).map((index) => `company-${index}`);
  await createBookmarks(context, id, 'company', targetIds);

  const firstPage = await listBookmarks(context, buildCaller(id), { kind: 'company', cursor: null });
  await createBookmarks(context, id, 'company', targetIds.slice(0, -1));
  const lastPage = await listBookmarks(context, buildCaller(id), {
    kind: 'company',
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ targetId }) => targetId)).toEqual(
    targetIds.reverse(),
  );
  expect(lastPage.nextCursor).toBeNull();
});

it('withholds a draft and a malformed posting, and lists the rest', async () => {
  const [{ id }, { id: companyId, name: companyName }] = await Promise.all([
    createStudent(context),
    createCompany(context),
  ]);
  const draft = await createPosting(context, { companyId, status: 'draft' });
  const closedPosting = await createPosting(context, { companyId, status: 'closed' });
  await context.firestore.doc('postings/malformed').set({ companyId, status: 'open' });
  await createBookmarks(context, id, 'posting', [closedPosting.id, 'malformed', draft.id]);

  const { items } = await listBookmarks(context, buildCaller(id), { kind: 'posting', cursor: null });

  expect(items).toMatchObject([
    { posting: null },
    { posting: null },
    { posting: { id: closedPosting.id, companyName } },
  ]);
});
