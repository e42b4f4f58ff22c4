import { buildResumeFileName, buildResumeHtml, type PrintableResume } from '@engawa/core';
import { useServices } from '../../services/useServices';
import { type Action, useAction } from '../useAction';

/** Prints a résumé on the device and opens the share sheet with it. */
export function useExportPdf(): Action<PrintableResume> {
  const { pdfPrinter, fileSharer } = useServices();
  return useAction(async (document: PrintableResume) => {
    const uri = await pdfPrinter.printToFile(buildResumeHtml(document));
    const fileName = buildResumeFileName(document);
    // The share sheet gets a copy. The original holds personal data, so it does not stay in the cache.
    await fileSharer
      .shareFile({ uri, fileName, mimeType: 'application/pdf' })
      .finally(() => pdfPrinter.deleteFile(uri));
  });
}
