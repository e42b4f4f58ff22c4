export const accountKeys = {
  blocks: (sideId: string) => ['account', 'blocks', sideId] as const,
  block: (blockId: string) => ['account', 'block', blockId] as const,
  deletionPreview: ['account', 'deletionPreview'] as const,
};
