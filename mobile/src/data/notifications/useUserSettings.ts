import { type NotificationKind, type UserSettings, userSettingsSchema } from '@engawa/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { union, without } from 'es-toolkit/array';
import { arrayRemove, arrayUnion, doc, type PartialWithFieldValue } from 'firebase/firestore';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/useServices';
import { useMemberSession } from '../auth/useSession';
import type { Backend } from '../backend';
import { commitWrite } from '../documents';
import { type Action, useAction } from '../useAction';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { notificationKeys } from './notificationKeys';

const DEFAULT_SETTINGS = userSettingsSchema.parse({});

function mergeSettings(
  backend: Backend,
  userId: string,
  fields: PartialWithFieldValue<UserSettings>,
): Promise<void> {
  return commitWrite(backend, (transaction) => {
    transaction.set(doc(backend.firestore, 'userSettings', userId), fields, { merge: true });
  });
}

export function useUserSettings(): LiveQuery<UserSettings> {
  const { userId } = useMemberSession();
  const query = useLiveDocument({
    queryKey: notificationKeys.settings(userId),
    path: `userSettings/${userId}`,
    schema: userSettingsSchema,
    isPersisted: true,
  });
  return { ...query, data: query.data === null ? DEFAULT_SETTINGS : query.data };
}

/** Takes whether notifications of `kind` are enabled. */
export function useSetNotificationKind(kind: NotificationKind): Action<boolean> {
  const { backend } = useServices();
  const { userId } = useMemberSession();
  const queryClient = useQueryClient();
  return useAction(
    (isEnabled) =>
      mergeSettings(backend, userId, { mutedKinds: isEnabled ? arrayRemove(kind) : arrayUnion(kind) }),
    {
      // The listener reports the write after the commit returns, and the switch would flip back meanwhile.
      onSuccess: (_result, isEnabled) =>
        queryClient.setQueryData<UserSettings | null>(notificationKeys.settings(userId), (storedSettings) => {
          const { language, mutedKinds } = storedSettings ?? DEFAULT_SETTINGS;
          return { language, mutedKinds: isEnabled ? without(mutedKinds, kind) : union(mutedKinds, [kind]) };
        }),
    },
  );
}

/** Tells the server which language to notify in: that of the device on which the app was last opened. */
export function useNotificationLanguageSync(): void {
  const { backend } = useServices();
  const { userId } = useMemberSession();
  const language = useLanguage();
  useQuery({
    queryKey: notificationKeys.language(userId, language),
    queryFn: () => mergeSettings(backend, userId, { language }).then(() => language),
    staleTime: Infinity,
    // Switching back to an earlier language must write it again.
    gcTime: 0,
  });
}
