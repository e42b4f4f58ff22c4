import { z } from 'zod';

/** Drops malformed entries, so that one does not take a store's other unsaved work with it. */
export function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z.array(z.unknown()).transform((entries) =>
    entries.flatMap((entry) => {
      const result = entrySchema.safeParse(entry);
      return result.success ? [result.data] : [];
    }),
  );
}

/** The same for entries by key. */
export function createLenientRecordSchema<Entry>(
  entrySchema: z.ZodType<Entry>,
): z.ZodType<Record<string, Entry>> {
  const entriesSchema = createLenientArraySchema(z.tuple([z.string(), entrySchema]));
  return z
    .record(z.string(), z.unknown())
    .transform((record) => Object.fromEntries(entriesSchema.parse(Object.entries(record))));
}
