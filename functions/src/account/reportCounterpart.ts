import { type abuseReportSchema, companySchema } from '@engawa/core';
import { millisecondsInDay } from 'date-fns/constants';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { requireDocument, type StoredFields } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import { requireKnownPair } from './requireKnownPair';

const REPORT_LIMIT: RateLimit = { name: 'reportsByUser', maxCount: 20, windowMs: millisecondsInDay };

export const reportCounterpart: CallableHandler<'reportCounterpart'> = async (context, caller, request) => {
  const { firestore } = context;
  const { counterpartId, requestId, ...reportFields } = request;
  const user = await requireUser(context, caller);
  const { companyId, studentId, side } = await requireKnownPair(context, user, counterpartId);
  await requireDocument(firestore.doc(`companies/${companyId}`), companySchema.pick({ id: true }));
  await consumeRateLimit(context, REPORT_LIMIT, user.id);

  await firestore.doc(`abuseReports/${user.id}_${requestId}`).set({
    ...reportFields,
    reporterId: user.id,
    reporterRole: side,
    companyId,
    studentId,
    createdAt: context.getNow(),
  } satisfies StoredFields<typeof abuseReportSchema>);
  return {};
};
