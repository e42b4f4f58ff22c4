import {
  buildInterestId,
  calculateReplyTimeDays,
  getCurrentOfferQuota,
  getJapanDate,
  offerQuotaSchema,
  INTEREST_LIFETIME_DAYS,
  interestSchema,
} from '@engawa/core';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { countBy } from 'es-toolkit/array';
import { buildPair } from './buildPair';
import { buildRecruiterProfile } from './buildRecruiterProfile';
import { COMPANY_IDS, type CompanyId } from './content/companies';
import { CASUAL_REQUEST, type DemoInterest, INTERESTS, REPLY_HOURS } from './content/interests';
import { getAdminId, STAFF } from './content/staff';
import { STUDENT_IDS } from './content/students';
import type { Seeder } from './Seeder';
import type { DemoMatch } from './seedThreads';

const ANSWERED_REQUEST_COUNT = 5;

function buildAnsweredRequests(companyId: CompanyId, companyIndex: number): DemoInterest[] {
  const replyHours = REPLY_HOURS[companyId];
  if (replyHours === undefined) return [];
  const firstStudentIndex = 1 + companyIndex * 2;
  return STUDENT_IDS.slice(firstStudentIndex, firstStudentIndex + ANSWERED_REQUEST_COUNT).map(
    (studentId, index) => ({
      companyId,
      studentId,
      direction: 'want_to_talk',
      status: index === 0 ? 'declined' : 'accepted',
      sentAt: { day: -5 - index * 3, time: '12:00' },
      replyHours,
      message: CASUAL_REQUEST,
    }),
  );
}

const ALL_INTERESTS = [...INTERESTS, ...COMPANY_IDS.flatMap(buildAnsweredRequests)];

function getResponseTime(seeder: Seeder, { sentAt, replyHours }: DemoInterest): Date | null {
  return replyHours === undefined ? null : addHours(seeder.getTime(sentAt), replyHours);
}

export function getReplyTimeDays(seeder: Seeder, companyId: CompanyId): number | null {
  const records = ALL_INTERESTS.filter(
    (interest) => interest.companyId === companyId && interest.direction === 'want_to_talk',
  ).map((interest) => ({
    createdAt: seeder.getTime(interest.sentAt).getTime(),
    respondedAt: getResponseTime(seeder, interest)?.getTime() ?? null,
    closureReason: null,
  }));
  return calculateReplyTimeDays(records, seeder.now);
}

/** Counts this month's offers against each company's limit. */
export function seedOfferQuotas(seeder: Seeder): void {
  const quota = getCurrentOfferQuota(offerQuotaSchema.parse({}), seeder.now);
  const offers = INTERESTS.filter(
    ({ direction, sentAt }) =>
      direction === 'offer' && getJapanDate(seeder.getTime(sentAt)).startsWith(quota.month),
  );
  for (const [companyId, usedCount] of Object.entries(countBy(offers, (offer) => offer.companyId))) {
    seeder.addDocument(`offerQuotas/${companyId}`, offerQuotaSchema, { ...quota, usedCount });
  }
}

/** Returns the matches that the accepted interests made. */
export function seedInterests(seeder: Seeder): DemoMatch[] {
  return ALL_INTERESTS.flatMap((interest) => {
    const { companyId, studentId, direction, status } = interest;
    const senderId = direction === 'offer' ? getAdminId(companyId) : studentId;
    const message = seeder.getText(interest.message);
    const createdAt = seeder.getTime(interest.sentAt);
    const respondedAt = getResponseTime(seeder, interest);
    seeder.addDocument(`interests/${buildInterestId(companyId, studentId, direction)}`, interestSchema, {
      ...buildPair(seeder, companyId, studentId),
      direction,
      senderId,
      senderProfile: direction === 'offer' ? buildRecruiterProfile(seeder, STAFF[companyId][0]) : null,
      message,
      status,
      closureReason: null,
      createdAt,
      expiresAt: addDays(createdAt, INTEREST_LIFETIME_DAYS),
      respondedAt,
    });
    if (status !== 'accepted' || respondedAt === null) return [];
    return {
      companyId,
      studentId,
      origin: { kind: direction, senderId, text: message },
      createdAt: respondedAt,
    };
  });
}
