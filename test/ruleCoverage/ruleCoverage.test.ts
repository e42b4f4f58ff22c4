import { expect, it } from 'vitest';
import { RULES_PROJECT_ID, TEST_BACKEND } from '../support/testBackend';

interface ExpressionReport {
  sourcePosition: { line: number; currentOffset: number; endOffset: number };
  values?: unknown[];
  children?: ExpressionReport[];
}

function listUnreachedExpressions(expression: ExpressionReport): ExpressionReport[] {
  return expression.values ? (expression.children ?? []).flatMap(listUnreachedExpressions) : [expression];
}

// The report accumulates while the emulator runs, so this follows the tests in test/rules.
it('reaches every expression of firestore.rules', async () => {
  const { host, ports } = TEST_BACKEND;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${RULES_PROJECT_ID}:ruleCoverage`,
  );
  const { rules, report } = await response.json();
  const source: string = rules.files[0].content;

  const unreachedExpressions = (report as ExpressionReport[])
    .flatMap(listUnreachedExpressions)
    .map(
      ({ sourcePosition: { line, currentOffset, endOffset } }) =>
        `${line}: ${source.slice(currentOffset, endOffset + 1)}`,
    );

  expect(report.length).toBeGreaterThan(0);
  expect(unreachedExpressions).toEqual([]);
});
