import type { CompanyId } from './companies';
import type { PostingId } from './postings';

/** The demo student's bookmarks, oldest first. */
export const BOOKMARKED_IDS: { company: CompanyId[]; posting: PostingId[] } = {
  company: ['machiai', 'kazemachi'],
  posting: ['komorebi-planning-intern', 'minamo-data-sprint'],
};
