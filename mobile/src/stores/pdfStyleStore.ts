import { PDF_TEMPLATES, YEAR_STYLES } from '@engawa/core';
import { z } from 'zod';
import { createDeviceStore } from './createPersistedStore';

const pdfStyleSchema = z.object({ template: z.enum(PDF_TEMPLATES), yearStyle: z.enum(YEAR_STYLES) });

/** The template and calendar that were chosen last. */
export const usePdfStyleStore = createDeviceStore<z.output<typeof pdfStyleSchema>>({
  name: 'pdfStyle',
  schema: pdfStyleSchema,
  initialState: { template: 'rirekisho', yearStyle: 'western' },
});
