import { type Meeting, meetingSchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { meetingKeys } from './meetingKeys';

export function useMeeting(meetingId: string): LiveQuery<Meeting | null> {
  return useLiveDocument({
    queryKey: meetingKeys.meeting(meetingId),
    path: `meetings/${meetingId}`,
    schema: meetingSchema,
    isPersisted: true,
  });
}
