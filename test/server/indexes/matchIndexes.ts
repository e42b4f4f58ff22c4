import { isEqual, uniq } from 'es-toolkit';
import type { Clause, SourceQuery } from './extractQueries';
import { UNKNOWN } from './syntax';

interface IndexField {
  fieldPath?: string;
  order?: string;
  arrayConfig?: string;
  queryScope?: string;
}

export interface IndexConfig {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: IndexField[] }[];
}

/** A query with one name for each clause. */
type Shape = { kind: Clause['kind']; name: string }[];

function listShapes(clauses: Clause[]) {
  return clauses.reduce<Shape[]>(
    (shapes, { kind, values }) => shapes.flatMap((shape) => values.map((name) => [...shape, { kind, name }])),
    [[]],
  );
}

/** Follows Firestore: equality fields, then `orderBy` fields, then the other range fields by name. */
function buildRequirement([collection, ...clauses]: Shape) {
  const listNames = (kind: Clause['kind']) =>
    uniq(clauses.filter((clause) => clause.kind === kind).map(({ name }) => name));
  const orderedFields = clauses
    .filter(({ kind }) => kind === 'asc' || kind === 'desc')
    .map(({ kind, name }) => ({ fieldPath: name, order: kind === 'asc' ? 'ASCENDING' : 'DESCENDING' }));
  const rangeFields = listNames('range')
    .filter((name) => !orderedFields.some(({ fieldPath }) => fieldPath === name))
    .sort()
    .map((fieldPath) => ({ fieldPath, order: orderedFields.at(-1)?.order ?? 'ASCENDING' }));
  const sortFields = [...orderedFields, ...rangeFields];
  // Every index ends with the document name, in the direction of its last field.
  if (isEqual(sortFields.at(-1), { fieldPath: '__name__', order: sortFields.at(-2)?.order ?? 'ASCENDING' })) {
    sortFields.pop();
  }
  const filterFields: IndexField[] = [
    ...listNames('equality').map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...listNames('contains').map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
  ].filter(({ fieldPath }) => fieldPath !== '__name__');
  const queryScope = collection!.kind === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
  return { collectionGroup: collection!.name, queryScope, filterFields, sortFields };
}
type Requirement = ReturnType<typeof buildRequirement>;

function hasSingleFieldIndex(
  config: IndexConfig,
  requirement: Requirement,
  { fieldPath, ...mode }: IndexField,
) {
  const { collectionGroup, queryScope } = requirement;
  if (fieldPath === UNKNOWN || collectionGroup === UNKNOWN) return false;
  const override = config.fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isEqual(index, { ...mode, queryScope }));
}

function matchesCompositeIndex(requirement: Requirement, index: IndexConfig['indexes'][number]) {
  const { collectionGroup, queryScope, filterFields, sortFields } = requirement;
  const leadingFields = index.fields.slice(0, filterFields.length);
  return (
    index.collectionGroup === collectionGroup &&
    index.queryScope === queryScope &&
    filterFields.every((field) => leadingFields.some((leadingField) => isEqual(leadingField, field))) &&
    isEqual(index.fields.slice(filterFields.length), sortFields)
  );
}

function isIndexed(config: IndexConfig, shape: Shape) {
  const requirement = buildRequirement(shape);
  const fields = [...requirement.filterFields, ...requirement.sortFields];
  // Firestore merges single-field indexes for a query that has only equality filters.
  if (requirement.sortFields.length === 0 || fields.length === 1) {
    return fields.every((field) => hasSingleFieldIndex(config, requirement, field));
  }
  return config.indexes.some((index) => matchesCompositeIndex(requirement, index));
}

/**
 * Describes each shape of `query` that has no index. Two fields that depend on the role vary together
 * (`studentId` with `studentUnreadCount`), so a shape passes when each of its names is in an indexed shape.
 */
export function listUnindexedShapes(config: IndexConfig, query: SourceQuery) {
  const shapes = query.variants.flatMap(listShapes);
  const indexedShapes = shapes.filter((shape) => isIndexed(config, shape));
  const isCovered = (shape: Shape) =>
    shape.every((clause, index) =>
      indexedShapes.some((other) => other.length === shape.length && isEqual(other[index], clause)),
    );
  return shapes
    .filter((shape) => !isCovered(shape))
    .map((shape) => `${query.location}: ${shape.map(({ kind, name }) => `${name} (${kind})`).join(', ')}`);
}

export function listUnusedIndexes(config: IndexConfig, queries: SourceQuery[]) {
  const requirements = queries.flatMap(({ variants }) => variants.flatMap(listShapes)).map(buildRequirement);
  return config.indexes
    .filter((index) => !requirements.some((requirement) => matchesCompositeIndex(requirement, index)))
    .map(
      ({ collectionGroup, fields }) =>
        `${collectionGroup}: ${fields.map(({ fieldPath }) => fieldPath).join(', ')}`,
    );
}
