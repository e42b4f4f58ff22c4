import { readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import ts from 'typescript';
import { describe, expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import indexConfig from '../../../firestore.indexes.json';
import { extractQueries } from './extractQueries';
import { listUnindexedShapes, listUnusedIndexes } from './matchIndexes';

// The emulator runs any query without an index, so the queries are read from the source instead.
const filePaths = ts.sys
  .readDirectory(ROOT_DIRECTORY, ['.ts', '.tsx'], ['**/*.test.*'], ['mobile/src', 'functions/src', 'scripts'])
  .filter((filePath) => /\b(where|orderBy)\b/.test(readFileSync(filePath, 'utf8')));
const { queries, untracedLocations } = extractQueries(filePaths);

describe('firestore.indexes.json', () => {
  it('is checked against every where and orderBy call', () => {
    expect(untracedLocations).toEqual([]);
  });

  it('has an index for every query', () => {
    expect(uniq(queries.flatMap((query) => listUnindexedShapes(indexConfig, query)))).toEqual([]);
  });

  it('has no composite index that no query uses', () => {
    expect(listUnusedIndexes(indexConfig, queries)).toEqual([]);
  });
});
