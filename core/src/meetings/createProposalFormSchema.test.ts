import { describe, expect, it } from 'vitest';
import { createProposalFormSchema } from './createProposalFormSchema';
import { type Meeting, meetingSchema } from './meeting';

function parseTime(time: string) {
  return Date.parse(`2027-01-13T${time}+09:00`);
}

function buildMeeting(status: Meeting['status']) {
  return meetingSchema.parse({
    id: 'meeting',
    companyId: 'company',
    companyName: 'Aoba Robotics',
    companyLogoKey: null,
    studentId: 'student',
    studentName: 'Hana Sato',
    studentPhotoKey: null,
    recruiterId: 'recruiter',
    recruiterName: 'Ken Mori',
    kind: 'casual',
    isOnline: false,
    location: 'Office',
    durationMinutes: 60,
    proposedTimes: [],
    status,
    startsAt: parseTime('13:00'),
    endsAt: parseTime('14:00'),
    cancelledBy: null,
    closureReason: null,
    createdAt: 0,
  });
}

function listIssues(times: string[], meeting = buildMeeting('confirmed')) {
  const result = createProposalFormSchema([meeting], parseTime('09:00')).safeParse({
    kind: 'casual',
    durationMinutes: 30,
    isOnline: false,
    location: 'Office',
    proposedTimes: times.map(parseTime),
  });
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createProposalFormSchema', () => {
  it('accepts times directly before and after a confirmed meeting', () => {
    expect(listIssues(['12:30', '14:00'])).toEqual([]);
  });

  it('accepts the time of a cancelled meeting', () => {
    expect(listIssues(['13:00'], buildMeeting('cancelled'))).toEqual([]);
  });

  it.each([
    ['09:00', 'past_date'],
    ['10:00', 'duplicate_time'],
    ['12:31', 'booked_time'],
    ['13:59', 'booked_time'],
  ])('marks %s with %s', (time, expectedCode) => {
    expect(listIssues(['10:00', time])).toEqual([`proposedTimes.1: ${expectedCode}`]);
  });

  it('rejects a sixth time', () => {
    expect(listIssues(['15:00', '16:00', '17:00', '18:00', '19:00', '20:00'])).toHaveLength(1);
  });
});
