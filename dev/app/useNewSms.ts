import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSessionStore } from '../../mobile/src/stores/sessionStore';
import type { DevServerClient, SmsRecord } from '../server/devServerClient';

const POLL_INTERVAL_MS = 1_000;

interface NewSms {
  record: SmsRecord | undefined;
  dismissSms: () => void;
}

/** The latest SMS that has arrived since the launch, the last login or logout, and the last `dismissSms`. */
export function useNewSms(devServer: DevServerClient): NewSms {
  const userId = useSessionStore((state) => state.userId);
  const { data: records } = useQuery({
    queryKey: ['sms'],
    queryFn: devServer.listSms,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const [dismissal, setDismissal] = useState<{ userId: string | null; recordCount: number }>();
  const dismissSms = (): void => setDismissal({ userId, recordCount: records?.length ?? 0 });
  if (records && dismissal?.userId !== userId) dismissSms();

  return { record: records?.slice(dismissal?.recordCount).at(-1), dismissSms };
}
