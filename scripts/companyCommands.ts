import { randomBytes } from 'node:crypto';
import {
  companyProfileSchema,
  companySchema,
  formatInviteCode,
  idSchema,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@engawa/core';
import { requireDocument, type StoredFields } from '@engawa/functions/src/runtime/documents';
import type { DatabaseContext } from '@engawa/functions/src/runtime/ServerContext';
import { issueInvite } from '@engawa/functions/src/staff/issueInvite';
import { z } from 'zod';
import { defineCommand } from './OperatorCommand';

async function issueAdminInvite(context: DatabaseContext, companyId: string): Promise<string> {
  const inviteCode = await issueInvite(context, {
    companyId,
    isAdmin: true,
    entropy: randomBytes(INVITE_CODE_LENGTH),
  });
  return `Admin invite code: ${formatInviteCode(inviteCode)} (single use, valid for ${INVITE_LIFETIME_DAYS} days)`;
}

export const COMPANY_COMMANDS = {
  'create-company': defineCommand({
    options: companyProfileSchema.pick({ name: true, industry: true, prefecture: true }),
    async run(context, profile) {
      const { id } = await context.firestore.collection('companies').add({
        ...profile,
        logoKey: null,
        overview: '',
        foundedYear: null,
        employees: null,
        website: '',
        tagline: '',
        intro: '',
        coverKey: null,
        introVideoKey: null,
        status: 'active',
        replyTimeDays: null,
        createdAt: context.getNow(),
      } satisfies StoredFields<typeof companySchema>);
      return `Company ID: ${id}\n${await issueAdminInvite(context, id)}`;
    },
  }),

  'invite-admin': defineCommand({
    options: z.object({ company: idSchema }),
    async run(context, { company: companyId }) {
      const { name } = await requireDocument(context.firestore.doc(`companies/${companyId}`), companySchema);
      return `Company: ${name}\n${await issueAdminInvite(context, companyId)}`;
    },
  }),

  'set-offer-limit': defineCommand({
    options: z.object({
      company: idSchema,
      limit: z
        .string()
        .regex(/^\d{1,6}$/, 'expected a whole number')
        .transform(Number),
    }),
    async run({ firestore }, { company: companyId, limit }) {
      const { name } = await requireDocument(firestore.doc(`companies/${companyId}`), companySchema);
      await firestore.doc(`offerQuotas/${companyId}`).set({ monthlyLimit: limit }, { merge: true });
      return `${name} may send ${limit} offers a month`;
    },
  }),
};
