import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { notificationKeys } from './notificationKeys';

/**
 * Returns a function that shows the system's permission dialog unless the user has already decided.
 * Call it when the user has just done something that will get an answer.
 */
export function useNotificationPrompt(): () => void {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const permission = await notifier.getPermission();
      return permission === 'undetermined' ? notifier.requestPermission() : permission;
    },
    onSuccess: (permission) => queryClient.setQueryData(notificationKeys.permission(), permission),
  });
  return () => mutate();
}
