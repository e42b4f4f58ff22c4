import { buildThreadId, meetingSchema, messageSchema, readStateSchema, type Role, ROLES } from '@engawa/core';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { Timestamp } from 'firebase-admin/firestore';
import { buildPair } from './buildPair';
import { CONVERSATIONS, type DemoConversation } from './content/conversations';
import { getAdminId, STAFF } from './content/staff';
import { uploadPicture } from './demoFiles';
import { drawScene } from './pictures/scenes';
import type { Seeder } from './Seeder';

function getUserId({ companyId, studentId }: DemoConversation, role: Role): string {
  return role === 'student' ? studentId : getAdminId(companyId);
}

function getMeetingId({ companyId, studentId }: DemoConversation): string {
  return `${companyId}-${studentId}`;
}

function seedMeeting(seeder: Seeder, conversation: DemoConversation): void {
  const { companyId, studentId, meeting, messages } = conversation;
  const proposal = messages.find(({ meetingStatus }) => meetingStatus === 'proposed');
  if (!meeting || !proposal) return;
  const proposedTimes = meeting.times.map(seeder.getTime);
  const isConfirmed = messages.some(({ meetingStatus }) => meetingStatus === 'confirmed');
  const startsAt = isConfirmed ? min(proposedTimes) : null;
  seeder.addDocument(`meetings/${getMeetingId(conversation)}`, meetingSchema, {
    ...buildPair(seeder, companyId, studentId),
    recruiterId: getAdminId(companyId),
    recruiterName: seeder.getText(STAFF[companyId][0].name),
    kind: meeting.kind,
    isOnline: true,
    location: `https://meet.${companyId}.example/${studentId}`,
    durationMinutes: meeting.durationMinutes,
    proposedTimes: proposedTimes.map((time) => Timestamp.fromDate(time)),
    status: isConfirmed ? 'confirmed' : 'proposed',
    startsAt,
    endsAt: addMinutes(startsAt ?? max(proposedTimes), meeting.durationMinutes),
    cancelledBy: null,
    closureReason: null,
    createdAt: seeder.getTime(proposal.sentAt),
  });
}

async function seedMessages(
  seeder: Seeder,
  threadPath: string,
  conversation: DemoConversation,
): Promise<void> {
  const { meeting, messages } = conversation;
  for (const [index, { from, sentAt, body, scene, meetingStatus }] of messages.entries()) {
    const image =
      scene &&
      (await uploadPicture(seeder.context.objectStorage, `${threadPath}/${scene}`, drawScene(scene)));
    seeder.addDocument(`${threadPath}/messages/message-${index + 1}`, messageSchema, {
      senderId: getUserId(conversation, from),
      senderRole: from,
      body: body ? seeder.getText(body) : '',
      imageKey: image?.storageKey ?? null,
      sentAt: seeder.getTime(sentAt),
      meetingEvent:
        meeting && meetingStatus
          ? {
              meetingId: getMeetingId(conversation),
              status: meetingStatus,
              proposedTimeCount: meeting.times.length,
              startsAt: meetingStatus === 'confirmed' ? seeder.getTime(meeting.times[0]).getTime() : null,
            }
          : null,
    });
  }
}

function seedReadStates(seeder: Seeder, threadPath: string, conversation: DemoConversation): void {
  const { messages, unreadCount } = conversation;
  const lastSenderRole = messages.at(-1)?.from;
  for (const role of ROLES) {
    const lastReadMessage = messages.at(role === lastSenderRole ? -1 : -1 - unreadCount);
    if (!lastReadMessage) continue;
    seeder.addDocument(`${threadPath}/readStates/${getUserId(conversation, role)}`, readStateSchema, {
      readAt: seeder.getTime(lastReadMessage.sentAt),
    });
  }
}

export async function seedConversations(seeder: Seeder): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    const threadPath = `threads/${buildThreadId(conversation.companyId, conversation.studentId)}`;
    seedMeeting(seeder, conversation);
    seedReadStates(seeder, threadPath, conversation);
    await seedMessages(seeder, threadPath, conversation);
  }
}
