import { focusManager, onlineManager } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { discardSavedDrafts, requeueDraft, useDraftStore } from '../../stores/draftStore';
import { useOptionalMemberSession } from '../auth/useSession';
import type { Backend } from '../backend';
import { isSavableDraft, saveDrafts } from './saveDrafts';

const AUTOSAVE_DELAY_MS = 800;

/** Returns the function that stops it. */
function startAutosave(backend: Backend): () => void {
  const mutex = new Mutex();

  async function flushDrafts(): Promise<void> {
    await mutex.acquire();
    // Offline, drafts stay pending. The SDK sends no token until it has restored the login.
    await backend.auth.authStateReady();
    if (onlineManager.isOnline()) await saveDrafts(backend);
    mutex.release();
  }
  const scheduleFlush = debounce(() => void flushDrafts(), AUTOSAVE_DELAY_MS);

  function retryAndFlush(): void {
    for (const [draftKey, { status }] of Object.entries(useDraftStore.getState().drafts)) {
      if (status === 'failed') requeueDraft(draftKey);
    }
    void flushDrafts();
  }

  discardSavedDrafts();
  const unsubscribers = [
    useDraftStore.subscribe(({ drafts }) => {
      if (Object.values(drafts).some(isSavableDraft)) scheduleFlush();
    }),
    onlineManager.subscribe(retryAndFlush),
    // Also on leaving the foreground, where timers stop.
    focusManager.subscribe(retryAndFlush),
    scheduleFlush.cancel,
  ];
  retryAndFlush();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Saves every draft shortly after its last change, whichever screen is open. Mounted once. */
export function useDraftAutosave(): void {
  const { backend } = useServices();
  const isMember = useOptionalMemberSession() !== null;
  useEffect(() => (isMember ? startAutosave(backend) : undefined), [backend, isMember]);
}
