import type { Language } from '@engawa/core';
import { cloneDeepWith } from 'es-toolkit/object';
import type { DocumentData } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { StoredFields } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { type DemoTime, resolveTime } from './content/demoTime';
import { type LocalizedText, selectText } from './content/localizedText';

export interface Seeder {
  context: ServerContext;
  now: Date;
  getText: (text: LocalizedText) => string;
  getTime: (demoTime: DemoTime) => Date;
  /** Queues a write. Throws unless `fields` satisfies `schema`. */
  addDocument: <Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    fields: StoredFields<Schema> & object,
  ) => void;
  /** Writes every queued document in one batch, so that triggers see them all. */
  commitDocuments: () => Promise<void>;
}

export function createSeeder(context: ServerContext, language: Language): Seeder {
  const now = context.getNow();
  const batch = context.firestore.batch();
  return {
    context,
    now,
    getText: (text) => selectText(text, language),
    getTime: (demoTime) => resolveTime(demoTime, now),
    addDocument: (path, schema, fields) => {
      const id = path.split('/').at(-1);
      const result = schema.safeParse(
        cloneDeepWith({ ...fields, id }, (value) => (value instanceof Date ? value.getTime() : undefined)),
      );
      if (!result.success) throw new Error(`demo document ${path} is invalid: ${result.error.message}`);
      batch.set<DocumentData, DocumentData>(context.firestore.doc(path), fields);
    },
    commitDocuments: async () => {
      await batch.commit();
    },
  };
}
