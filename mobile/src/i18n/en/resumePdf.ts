export const resumePdf = {};
