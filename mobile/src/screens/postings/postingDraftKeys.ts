export const NEW_POSTING_DRAFT_KEY = 'posting:new';

export function buildPostingDraftKey(postingId: string): string {
  return `posting:${postingId}`;
}
