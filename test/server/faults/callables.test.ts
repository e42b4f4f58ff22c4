import { CALLABLE_CONTRACTS, type CallableName } from '@engawa/core';
import { isPlainObject, omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { CALLABLE_SCENARIOS } from './callableScenarios';
import { getOutcome, recordEffects, runCallable } from './scenarioFixtures';

type Variant = [description: string, value: unknown];

function listOversizedValues(value: unknown): unknown[] {
  if (typeof value === 'string') return [value.padEnd(1_000_000, 'a')];
  if (typeof value === 'number') return [Number.MAX_VALUE];
  return Array.isArray(value) ? [Array(10_000).fill(value[0] ?? 'a')] : [];
}

/** Copies of `value` in which one part, at any depth, is missing, mistyped or oversized. */
function listInvalidVariants(value: unknown, path: string): Variant[] {
  const variants: Variant[] = [
    [`${path} is mistyped`, typeof value === 'boolean' ? 'true' : true],
    ...listOversizedValues(value).map((oversized): Variant => [`${path} is oversized`, oversized]),
  ];
  if (Array.isArray(value) && value.length > 0) {
    for (const [description, item] of listInvalidVariants(value[0], `${path}[0]`)) {
      variants.push([description, [item]]);
    }
  }
  if (!isPlainObject(value)) return variants;
  for (const [key, field] of Object.entries(value)) {
    variants.push([`${path}.${key} is missing`, omit(value, [key])]);
    for (const [description, invalidField] of listInvalidVariants(field, `${path}.${key}`)) {
      variants.push([description, { ...value, [key]: invalidField }]);
    }
  }
  return variants;
}

describe.each(Object.keys(CALLABLE_CONTRACTS) as CallableName[])('%s', (name) => {
  it('has one effect when it is sent twice at once', async () => {
    const { setUp, effects, repeatRefusal } = CALLABLE_SCENARIOS[name];
    const { callerId, input } = await setUp();
    const listEffects = await recordEffects();

    const outcomes = await Promise.all([1, 2].map(() => getOutcome(runCallable(name, callerId, input))));

    expect(outcomes).toContain('ok');
    expect(outcomes.filter((outcome) => outcome !== 'ok' && outcome !== repeatRefusal)).toEqual([]);
    expect(await listEffects()).toEqual(effects);
  });

  it('refuses missing, mistyped and oversized input with invalid_request', async () => {
    const { callerId, input } = await CALLABLE_SCENARIOS[name].setUp();
    const variants: Variant[] = [['input is missing', null], ...listInvalidVariants(input, 'input')];

    const outcomes = await Promise.all(
      variants.map(async ([description, data]) => ({
        description,
        outcome: await getOutcome(runCallable(name, callerId, data)),
      })),
    );

    expect(outcomes.filter(({ outcome }) => outcome !== 'invalid_request')).toEqual([]);
  });
});
