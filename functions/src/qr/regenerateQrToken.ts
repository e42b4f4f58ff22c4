import type { CallableHandler } from '../runtime/createCallable';
import { requireStudent } from '../runtime/requireCaller';
import { generateQrToken } from './generateQrToken';

export const regenerateQrToken: CallableHandler<'regenerateQrToken'> = async (context, caller) => {
  const student = await requireStudent(context, caller);
  await context.firestore.doc(`studentProfiles/${student.id}`).update({ qrToken: generateQrToken() });
  return {};
};
