import type { Role } from '../auth';
import type { ReadState } from './message';

/** How far the student, or any recruiter of the company, has read. 0 when that side has read nothing. */
export function getSideReadAt(readStates: readonly ReadState[], studentId: string, side: Role): number {
  const sideStates = readStates.filter(({ id }) => (id === studentId) === (side === 'student'));
  return Math.max(0, ...sideStates.map(({ readAt }) => readAt));
}
