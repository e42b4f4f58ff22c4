import { RESUME_SECTIONS, type StudentProfile } from '@engawa/core';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useMemo, useSyncExternalStore } from 'react';
import { selectCurrentDraft, useDraftStore } from '../../stores/draftStore';
import { buildResumeDraftKey, getStoredRevision } from './resumeDrafts';

function subscribeToNothing(): () => void {
  return noop;
}

/** `profile` with this device's valid drafts applied, whether or not the server has them yet. */
export function useDraftedResume(profile: StudentProfile): StudentProfile {
  // A screen behind an editor would otherwise render again on each keystroke.
  const subscribe = useIsFocused() ? useDraftStore.subscribe : subscribeToNothing;
  const { drafts } = useSyncExternalStore(subscribe, useDraftStore.getState);
  return useMemo(
    () =>
      RESUME_SECTIONS.reduce((resume, section) => {
        const draft = selectCurrentDraft(
          drafts[buildResumeDraftKey(section)],
          getStoredRevision(profile, section),
        );
        return { ...resume, ...draft?.fields };
      }, profile),
    [profile, drafts],
  );
}
