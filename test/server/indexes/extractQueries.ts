import path from 'node:path';
import ts from 'typescript';
import { getFirestoreCallName, listDescendants, listSources, listStringValues } from './syntax';

/** One call that shapes a query. `values` has several names when the argument's type is a union. */
export interface Clause {
  kind: 'collection' | 'collectionGroup' | 'equality' | 'contains' | 'range' | 'asc' | 'desc';
  values: string[];
  node: ts.Node;
}

export interface SourceQuery {
  /** `file:line` */
  location: string;
  variants: Variants;
}

const KINDS_BY_OPERATOR: Record<string, Clause['kind']> = {
  '==': 'equality',
  in: 'equality',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
};

/** Each list of clauses that an expression can yield, one for each way through its branches. */
type Variants = Clause[][];

function combineVariants(parts: Variants[]): Variants {
  return parts.reduce(
    (combined, part) => combined.flatMap((first) => part.map((second) => [...first, ...second])),
    [[]],
  );
}

function resolveOwnClauses(checker: ts.TypeChecker, node: ts.CallExpression, callName: string): Variants {
  const [firstArgument, secondArgument] = node.arguments;
  const resolveArguments = () => node.arguments.map((argument) => resolveVariants(checker, argument));
  if (callName === 'collection' || callName === 'collectionGroup') {
    const paths = listStringValues(checker, node.arguments.at(-1)!);
    return [[{ kind: callName, values: paths.map((value) => path.posix.basename(value)), node }]];
  }
  if (callName === 'orderBy' || (callName === 'where' && secondArgument)) {
    const values = listStringValues(checker, firstArgument!);
    const modifiers = secondArgument ? listStringValues(checker, secondArgument) : ['asc'];
    return modifiers.map((modifier) => {
      const kind = callName === 'where' ? (KINDS_BY_OPERATOR[modifier] ?? 'range') : modifier;
      return [{ kind: kind as Clause['kind'], values, node }];
    });
  }
  if (callName === 'or') return resolveArguments().flat();
  return ['query', 'and', 'where'].includes(callName) ? combineVariants(resolveArguments()) : [[]];
}

function resolveVariants(checker: ts.TypeChecker, node: ts.Expression): Variants {
  if (ts.isArrayLiteralExpression(node)) {
    return combineVariants(node.elements.map((element) => resolveVariants(checker, element)));
  }
  const callName = getFirestoreCallName(checker, node);
  if (callName === undefined || !ts.isCallExpression(node)) {
    const sources = listSources(checker, node);
    return sources.length > 0 ? sources.flatMap((source) => resolveVariants(checker, source)) : [[]];
  }
  const ownVariants = resolveOwnClauses(checker, node, callName);
  if (callName.startsWith('collection') || !ts.isPropertyAccessExpression(node.expression))
    return ownVariants;
  return combineVariants([resolveVariants(checker, node.expression.expression), ownVariants]);
}

function getLocation(node: ts.Node) {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('', sourceFile.fileName)}:${line + 1}`;
}

/** Whether a later call of the same chain adds to `node`. */
function isContinued(checker: ts.TypeChecker, node: ts.Node) {
  return ts.isPropertyAccessExpression(node.parent) && getFirestoreCallName(checker, node.parent.parent);
}

/**
 * Reads the queries of both Firestore SDKs from the source. A `where` or `orderBy` call that cannot be traced
 * to its collection is listed in `untracedLocations`.
 */
export function extractQueries(filePaths: string[]) {
  const program = ts.createProgram(filePaths, {
    strict: true,
    target: ts.ScriptTarget.ES2023,
    module: ts.ModuleKind.Preserve,
    jsx: ts.JsxEmit.ReactJSX,
  });
  const checker = program.getTypeChecker();
  const calls = filePaths
    .flatMap((filePath) => listDescendants(program.getSourceFile(filePath)!))
    .filter(ts.isCallExpression)
    .filter((call) => getFirestoreCallName(checker, call));

  const queries: SourceQuery[] = calls
    .filter((call) => !isContinued(checker, call))
    .map((call) => ({ location: getLocation(call), variants: resolveVariants(checker, call) }))
    .filter(({ variants }) => variants.every(([firstClause]) => firstClause?.kind.startsWith('collection')));

  const tracedNodes = new Set(queries.flatMap(({ variants }) => variants.flat().map(({ node }) => node)));
  const untracedLocations = calls
    .filter((call) => call.arguments.length > 1 || getFirestoreCallName(checker, call) === 'orderBy')
    .filter((call) => ['where', 'orderBy'].includes(getFirestoreCallName(checker, call)!))
    .filter((call) => !tracedNodes.has(call))
    .map(getLocation);
  return { queries, untracedLocations };
}
