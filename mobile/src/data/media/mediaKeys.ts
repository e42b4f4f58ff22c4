export const mediaKeys = {
  url: (storageKey: string | null) => ['media', 'url', storageKey] as const,
};
