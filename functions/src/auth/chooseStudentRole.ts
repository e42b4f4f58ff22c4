import { EMPTY_RESUME, type studentProfileSchema } from '@engawa/core';
import { generateQrToken } from '../qr/generateQrToken';
import type { CallableHandler } from '../runtime/createCallable';
import type { StoredFields } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import { assignRoleClaim } from './assignRoleClaim';

export const chooseStudentRole: CallableHandler<'chooseStudentRole'> = async (context, caller) => {
  const { id: userId } = await requireUser(context, caller);
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const user = await assignRoleClaim(context, transaction, userId, 'student');
    if (user.role === 'student') return;
    transaction.update(firestore.doc(`users/${userId}`), { role: 'student' });
    transaction.create(firestore.doc(`studentProfiles/${userId}`), {
      ...EMPTY_RESUME,
      isSetupComplete: false,
      visible: false,
      qrToken: generateQrToken(),
      revisions: {},
      updatedAt: context.getNow(),
    } satisfies StoredFields<typeof studentProfileSchema>);
  });
  return {};
};
