import { buildResumeSnapshot } from '@engawa/core';
import { blockCounterpart } from '../../../functions/src/account/blockCounterpart';
import { reportCounterpart } from '../../../functions/src/account/reportCounterpart';
import { refreshThreadSummary } from '../../../functions/src/chat/refreshThreadSummary';
import { registerDevice } from '../../../functions/src/notifications/registerDevice';
import { updateStudentIndex } from '../../../functions/src/students/updateStudentIndex';
import { createUpcomingMeeting } from '../../support/account';
import { createApplication } from '../../support/applications';
import { generateId } from '../../support/builders';
import { createMessage } from '../../support/chat';
import { buildCaller, type TestContext } from '../../support/createTestContext';
import {
  createCompany,
  createInterest,
  createPosting,
  createRecruiter,
  createStudent,
  createThread,
} from '../../support/creators';
import { createEntrySheet } from '../../support/entrySheets';
import { createEvent, createReservation } from '../../support/events';
import { buildMediaItem, generateStorageKey } from '../../support/media';

/** Every text that the fixture's student or recruiter wrote contains their marker. */
export const MARKERS = { student: 'zzstudent', recruiter: 'zzrecruiter' };

export function sendReport(context: TestContext, userId: string, counterpartId: string, comment = '') {
  return reportCounterpart(context, buildCaller(userId), {
    counterpartId,
    comment,
    reason: 'harassment',
    source: 'chat',
    requestId: generateId('request'),
  });
}

function storeFile(context: TestContext, storageKey: string) {
  context.storedObjects.set(storageKey, Date.now());
  return storageKey;
}

async function createMarkedStudent(context: TestContext) {
  const id = generateId('student');
  const marker = MARKERS.student;
  const video = buildMediaItem(id, 'video');
  storeFile(context, video.storageKey);
  const student = await createStudent(context, {
    id,
    fullName: `${marker} name`,
    school: `${marker} school`,
    address: `${marker} address`,
    email: `${marker}@example.com`,
    selfPr: `${marker} self-PR`,
    photoKey: storeFile(context, generateStorageKey('students', id)),
    media: [video],
  });
  await updateStudentIndex(context, id);
  return { ...student, role: 'student' as const };
}

async function createMarkedRecruiter(context: TestContext, companyId: string) {
  const id = generateId('recruiter');
  const recruiter = await createRecruiter(context, {
    id,
    companyId,
    displayName: `${MARKERS.recruiter} name`,
    title: `${MARKERS.recruiter} title`,
    photoKey: storeFile(context, generateStorageKey('recruiters', id)),
  });
  return { ...recruiter, role: 'recruiter' as const };
}

/** A student and a recruiter who have used every feature with each other. `lastSender` wrote last. */
export async function createFullHistory(
  context: TestContext,
  lastSender: 'student' | 'recruiter' = 'student',
) {
  const [company, secondCompany, blockedCompany] = await Promise.all([
    createCompany(context),
    createCompany(context),
    createCompany(context),
  ]);
  const student = await createMarkedStudent(context);
  const recruiter = await createMarkedRecruiter(context, company.id);
  await createRecruiter(context, { companyId: company.id, isAdmin: true });

  const offer = { kind: 'offer', senderId: recruiter.id, text: `${MARKERS.recruiter} offer` } as const;
  const wantToTalk = {
    kind: 'want_to_talk',
    senderId: student.id,
    text: `${MARKERS.student} hello`,
  } as const;
  const thread = await createThread(context, { company, student }, { origin: offer });
  await createThread(context, { company: secondCompany, student }, { origin: wantToTalk });
  for (const [origin, party] of [
    [offer, company],
    [wantToTalk, secondCompany],
  ] as const) {
    await createInterest(
      context,
      { company: party, student },
      { direction: origin.kind, senderId: origin.senderId, message: origin.text, status: 'accepted' },
    );
  }
  const meeting = await createUpcomingMeeting(
    context,
    { thread, recruiter },
    { location: `https://meet.example/${MARKERS.recruiter}` },
  );

  const fileKeys = {
    student: [student.photoKey!, student.media[0]!.storageKey],
    recruiter: [recruiter.photoKey!],
  };
  const senders = lastSender === 'student' ? [recruiter, student] : [student, recruiter];
  for (const sender of senders) {
    const marker = MARKERS[sender.role];
    const imageKey = storeFile(context, generateStorageKey('threads', thread.id));
    fileKeys[sender.role].push(imageKey);
    await createMessage(context, thread, sender, { body: '', imageKey });
    await createMessage(context, thread, sender, { body: `${marker} message` });
    await sendReport(context, sender.id, sender === student ? company.id : student.id, `${marker} report`);
    await registerDevice(context, buildCaller(sender.id), { token: `${marker}-token`, platform: 'ios' });
    await context.firestore.doc(`userSettings/${sender.id}`).set({ language: 'en' });
  }
  await refreshThreadSummary(context, thread.id);

  const entrySheet = { title: `${MARKERS.student} sheet`, questions: [] };
  await createEntrySheet(context, student.id, entrySheet);
  const posting = await createPosting(context, { companyId: company.id });
  const resume = buildResumeSnapshot(student, student.phone);
  const application = await createApplication(context, { posting, student }, { resume, entrySheet });
  const event = await createEvent(context, { companyId: company.id });
  await createReservation(context, event, student);
  await blockCounterpart(context, buildCaller(student.id), { counterpartId: blockedCompany.id });

  return { company, student, recruiter, thread, meeting, application, event, fileKeys };
}
