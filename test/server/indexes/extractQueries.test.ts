import { describe, expect, it } from 'vitest';
import { extractQueries } from './extractQueries';
import { type IndexConfig, listUnindexedShapes } from './matchIndexes';

const { queries, untracedLocations } = extractQueries([`${import.meta.dirname}/sampleQueries.ts`]);

function listMissingIndexes(config: Partial<IndexConfig>) {
  return queries
    .flatMap((query) => listUnindexedShapes({ indexes: [], fieldOverrides: [], ...config }, query))
    .map((description) => description.split(': ')[1]);
}

function buildMemoIndex(bodyOrder: string) {
  const fields = [
    { fieldPath: 'isPinned', order: 'ASCENDING' },
    { fieldPath: 'body', order: bodyOrder },
  ];
  return { collectionGroup: 'memos', queryScope: 'COLLECTION', fields };
}

const PINNED_MEMO_SHAPE = 'memos (collection), isPinned (equality), body (desc)';

describe('the index audit', () => {
  it('reports each branch and union member that needs a composite index', () => {
    expect(listMissingIndexes({})).toEqual([
      'notes (collection), authorId (equality), dueAt (range)',
      'notes (collection), editorId (equality), dueAt (range)',
      PINNED_MEMO_SHAPE,
    ]);
  });

  it('accepts a matching composite index', () => {
    expect(listMissingIndexes({ indexes: [buildMemoIndex('DESCENDING')] })).not.toContain(PINNED_MEMO_SHAPE);
  });

  it('rejects a composite index in the other direction', () => {
    expect(listMissingIndexes({ indexes: [buildMemoIndex('ASCENDING')] })).toContain(PINNED_MEMO_SHAPE);
  });

  it('reports a query on an exempted field', () => {
    const fieldOverrides = [{ collectionGroup: 'memos', fieldPath: 'body', indexes: [] }];

    expect(listMissingIndexes({ fieldOverrides })).toContain('memos (collection), body (desc)');
  });

  it('reports a clause whose collection it cannot trace', () => {
    expect(untracedLocations).toEqual([expect.stringContaining('sampleQueries.ts')]);
  });
});
