export const accountKeys = {
  blocks: ['account', 'blocks'] as const,
  block: (blockId: string) => ['account', 'block', blockId] as const,
  deletionPreview: ['account', 'deletionPreview'] as const,
};
