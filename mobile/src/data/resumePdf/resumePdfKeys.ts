export const resumePdfKeys = {
  photo: (photoKey: string | null) => ['resumePdf', 'photo', photoKey] as const,
};
