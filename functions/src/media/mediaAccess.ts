import { DomainError, type MediaOwner, threadSchema, type User } from '@engawa/core';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { canCompanyViewStudent } from '../students/canCompanyViewStudent';

function isMediaOwner(user: User, { type, id }: MediaOwner): boolean {
  const [threadCompanyId, threadStudentId] = id.split('_');
  return {
    students: user.role === 'student' && user.id === id,
    recruiters: user.role === 'recruiter' && user.id === id,
    companies: user.companyId === id,
    threads: user.companyId === threadCompanyId || user.id === threadStudentId,
  }[type];
}

/** `user` is null for a guest, and for a deleted or suspended account. */
export async function canReadMedia(
  context: ServerContext,
  user: User | null,
  owner: MediaOwner,
): Promise<boolean> {
  if (owner.type === 'companies') return true;
  if (user === null) return false;
  if (owner.type === 'recruiters' || isMediaOwner(user, owner)) return true;
  if (owner.type === 'threads' || user.companyId === null) return false;
  return canCompanyViewStudent(context, user.companyId, owner.id);
}

export async function requireWriteAccess(
  context: ServerContext,
  user: User,
  owner: MediaOwner,
): Promise<void> {
  if (!isMediaOwner(user, owner)) {
    throw new DomainError('forbidden', `user ${user.id} does not own ${owner.type}/${owner.id}`);
  }
  if (owner.type !== 'threads') return;
  const thread = await findDocument(context.firestore.doc(`threads/${owner.id}`), threadSchema);
  if (!thread?.isOpen) throw new DomainError('thread_closed', `thread ${owner.id} is missing or closed`);
}
