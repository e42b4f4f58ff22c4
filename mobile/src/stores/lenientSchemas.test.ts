import { z } from 'zod';
import { createLenientArraySchema, createLenientRecordSchema } from './lenientSchemas';

it('keeps the valid entries of an array', () => {
  expect(createLenientArraySchema(z.string()).parse(['first', 7, 'third'])).toEqual(['first', 'third']);
});

it('keeps the valid entries of a record', () => {
  expect(createLenientRecordSchema(z.string()).parse({ valid: 'text', malformed: 7 })).toEqual({
    valid: 'text',
  });
});
