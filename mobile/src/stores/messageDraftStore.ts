import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createAccountStore } from './createPersistedStore';
import { createLenientRecordSchema } from './lenientSchemas';

/** The composer's unsent text, by thread ID. */
export const useMessageDraftStore = createAccountStore({
  name: 'messageDrafts',
  schema: z.object({ drafts: createLenientRecordSchema(z.string()) }),
  initialState: { drafts: {} },
});

export function getMessageDraft(threadId: string): string {
  return useMessageDraftStore.getState().drafts[threadId] ?? '';
}

export function setMessageDraft(threadId: string, text: string): void {
  useMessageDraftStore.setState(({ drafts }) => ({
    drafts: text === '' ? omit(drafts, [threadId]) : { ...drafts, [threadId]: text },
  }));
}
