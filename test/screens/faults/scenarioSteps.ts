import { confirmAction, pressButton } from '../../support/appSteps';
import { backendContext } from '../../support/backendContext';
import { renderApp } from '../../support/renderApp';
import type { WriteChannel } from './networkFaults';

export const TYPED_TEXT = 'Typed on the train';

export interface WriteScenario {
  channel: WriteChannel;
  /** Opens the screen and fills it in. Returns the query for the documents that the write stores. */
  openScreen: () => Promise<FirebaseFirestore.Query>;
  submit: () => Promise<void>;
  /** The label of the field that holds `TYPED_TEXT`. */
  fieldLabel?: string;
  /** For a form that shows its error inline, instead of in a snackbar with Retry. */
  retryLabel?: string;
  /** The query matches one document before the write, and none after it. */
  removesMatch?: boolean;
  /** The session's listener replaces the screen when the write commits, so a lost response needs no Retry. */
  changesSession?: boolean;
  successText: string | RegExp;
}

export function queryDocuments(collectionPath: string, fields: Record<string, unknown> = {}) {
  return Object.entries(fields).reduce<FirebaseFirestore.Query>(
    (query, [field, value]) => query.where(field, '==', value),
    backendContext.firestore.collection(collectionPath),
  );
}

export async function openAs(user: { id: string }, path: string) {
  await renderApp({ userId: user.id, url: `engawa://${path}` });
}

export function createConfirmedSubmit(label: string, title: string, confirmLabel = label) {
  return async () => {
    await pressButton(label);
    await confirmAction(title, confirmLabel);
  };
}
