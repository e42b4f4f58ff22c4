import {
  type AbuseReport,
  abuseReportSchema,
  buildThreadId,
  companySchema,
  compositeIdSchema,
  DomainError,
  idSchema,
  messageSchema,
  phoneFormSchema,
  studentProfileSchema,
} from '@engawa/core';
import { markAccountDeleted } from '@engawa/functions/src/account/deleteAccount';
import { releaseSuspendedPhone } from '@engawa/functions/src/account/suspendedPhones';
import { setCompanyStatus, setUserSuspension } from '@engawa/functions/src/account/suspension';
import { findDocument, listDocuments, requireDocument } from '@engawa/functions/src/runtime/documents';
import type { DatabaseContext } from '@engawa/functions/src/runtime/ServerContext';
import { z } from 'zod';
import { defineCommand } from './OperatorCommand';

const SHOWN_MESSAGE_COUNT = 50;

const reportOptions = z.object({ report: compositeIdSchema });
const userOptions = z.object({ user: idSchema });
const companyOptions = z.object({ company: idSchema });

/** Users' text on one line, without the characters that a terminal would interpret. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(/\p{Cc}/gu, ' ');
}

async function formatReport({ firestore }: DatabaseContext, report: AbuseReport): Promise<string> {
  const [company, profile] = await Promise.all([
    findDocument(firestore.doc(`companies/${report.companyId}`), companySchema.pick({ name: true })),
    findDocument(
      firestore.doc(`studentProfiles/${report.studentId}`),
      studentProfileSchema.pick({ fullName: true }),
    ),
  ]);
  return [
    `Report ${report.id}`,
    `  ${new Date(report.createdAt).toISOString()}  ${report.reason}  (from the ${report.source} screen)`,
    `  Reporter: ${report.reporterRole} ${report.reporterId}`,
    `  Company:  ${report.companyId} ${company ? quoteText(company.name) : '(missing)'}`,
    `  Student:  ${report.studentId} ${profile ? quoteText(profile.fullName) : '(deleted)'}`,
    `  Comment:  ${quoteText(report.comment)}`,
  ].join('\n');
}

async function formatRecentMessages({ firestore }: DatabaseContext, report: AbuseReport): Promise<string[]> {
  const query = firestore
    .collection(`threads/${buildThreadId(report.companyId, report.studentId)}/messages`)
    .orderBy('sentAt', 'desc')
    .limit(SHOWN_MESSAGE_COUNT);
  return (await listDocuments(query, messageSchema))
    .reverse()
    .filter(({ body, imageKey }) => body !== '' || imageKey !== null)
    .map(({ sentAt, senderRole, senderId, body, imageKey }) =>
      `${new Date(sentAt).toISOString()} ${senderRole} ${senderId}: ${quoteText(body)} ${imageKey ?? ''}`.trim(),
    );
}

/** Triggers close and reopen threads, and erase data, after a command has changed the user or the company. */
export const SAFETY_COMMANDS = {
  'list-reports': defineCommand({
    options: z.object({}),
    async run(context) {
      const query = context.firestore.collection('abuseReports').orderBy('createdAt');
      const reports = await listDocuments(query, abuseReportSchema);
      const descriptions = await Promise.all(reports.map((report) => formatReport(context, report)));
      return descriptions.join('\n\n') || 'No open reports';
    },
  }),

  'show-report': defineCommand({
    options: reportOptions,
    async run(context, { report: reportId }) {
      const report = await requireDocument(
        context.firestore.doc(`abuseReports/${reportId}`),
        abuseReportSchema,
      );
      return [await formatReport(context, report), ...(await formatRecentMessages(context, report))].join(
        '\n',
      );
    },
  }),

  'resolve-report': defineCommand({
    options: reportOptions,
    async run({ firestore }, { report: reportId }) {
      const reference = firestore.doc(`abuseReports/${reportId}`);
      await requireDocument(reference, abuseReportSchema);
      await reference.delete();
      return `Deleted report ${reportId}`;
    },
  }),

  'suspend-user': defineCommand({
    options: userOptions,
    async run(context, { user: userId }) {
      await setUserSuspension(context, userId, true);
      return `Suspended user ${userId}`;
    },
  }),

  'reinstate-user': defineCommand({
    options: userOptions,
    async run(context, { user: userId }) {
      if (await releaseSuspendedPhone(context, userId))
        return `User ${userId} is deleted. Their number can sign up again`;
      const isSuspended = await setUserSuspension(context, userId, false);
      return isSuspended
        ? `User ${userId} stays suspended until their company is reinstated`
        : `Reinstated user ${userId}`;
    },
  }),

  'delete-user': defineCommand({
    options: phoneFormSchema,
    async run(context, { phone }) {
      const [user] = (await context.firestore.collection('users').where('phone', '==', phone).get()).docs;
      if (user === undefined) throw new DomainError('not_found', 'no account has this phone number');
      await markAccountDeleted(context, user.id, { closesCompany: false });
      return `Deleted user ${user.id}`;
    },
  }),

  'suspend-company': defineCommand({
    options: companyOptions,
    async run(context, { company: companyId }) {
      return `Suspended ${quoteText(await setCompanyStatus(context, companyId, 'suspended'))} and its recruiters`;
    },
  }),

  'reinstate-company': defineCommand({
    options: companyOptions,
    async run(context, { company: companyId }) {
      const name = await setCompanyStatus(context, companyId, 'active');
      return `Reinstated ${quoteText(name)}. Its postings stay closed until it reopens them`;
    },
  }),

  'close-company': defineCommand({
    options: companyOptions,
    async run(context, { company: companyId }) {
      return `Closed ${quoteText(await setCompanyStatus(context, companyId, 'closed'))} and removed its recruiters`;
    },
  }),
};
