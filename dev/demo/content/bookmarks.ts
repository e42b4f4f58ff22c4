import type { CompanyId } from './companies';
import type { PostingId } from './postings';

/** The demo student's bookmarks. */
export const BOOKMARKS: (
  { kind: 'company'; targetId: CompanyId } | { kind: 'posting'; targetId: PostingId }
)[] = [
  { kind: 'posting', targetId: 'minamo-data-sprint' },
  { kind: 'posting', targetId: 'komorebi-planning-intern' },
  { kind: 'company', targetId: 'kazemachi' },
  { kind: 'company', targetId: 'machiai' },
];
