import { buildResumeHtml, getJapanDate, type PrintableResume, type ResumeSnapshot } from '@engawa/core';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { useExportPdf } from '../../data/resumePdf/useExportPdf';
import { usePhotoDataUrl } from '../../data/resumePdf/usePhotoDataUrl';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/useServices';
import { usePdfStyleStore } from '../../stores/pdfStyleStore';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { PdfStyleControls } from './PdfStyleControls';

interface ResumePdfPreviewProps {
  resume: ResumeSnapshot;
  qrUrl: string | null;
  /** The `YYYY-MM-DD` date that the résumé is printed as of. Defaults to today in Japan. */
  issueDate?: string;
  notice?: ReactNode;
  /** Resolving to false cancels the export. */
  confirmExport?: () => Promise<boolean>;
}

/** The pages with their style controls and the export button. It fills a `Screen` that is not scrollable. */
export function ResumePdfPreview(props: ResumePdfPreviewProps): ReactElement {
  const today = getJapanDate(useNow());
  const { resume, qrUrl, issueDate = today, notice, confirmExport } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlPreview } = useServices();
  const { template, yearStyle } = usePdfStyleStore();
  const photoQuery = usePhotoDataUrl(template === 'rirekisho' ? resume.photoKey : null);
  const exportPdf = useExportPdf();

  const photoDataUrl = photoQuery.data ?? null;
  const document = useMemo<PrintableResume>(
    () => ({ resume, template, yearStyle, issueDate, photoDataUrl, qrUrl }),
    [resume, template, yearStyle, issueDate, photoDataUrl, qrUrl],
  );
  const html = useMemo(() => buildResumeHtml(document), [document]);

  async function handleExport(): Promise<void> {
    if (confirmExport === undefined || (await confirmExport())) exportPdf.run(document);
  }

  return (
    <Column isFlexible>
      <Column gap="sm" style={styles.bar}>
        <PdfStyleControls />
        {notice}
        {photoQuery.isError && (
          <Notice
            tone="warning"
            icon="image-outline"
            message={t('resumePdf.photoFailed')}
            action={{ label: t('common.retry'), onPress: () => void photoQuery.refetch() }}
          />
        )}
      </Column>
      <View style={styles.pages}>
        <HtmlPreview html={html} label={t('resumePdf.previewLabel')} />
      </View>
      <BottomBar style={styles.bar}>
        <Button
          label={t('resumePdf.export')}
          icon="share-outline"
          isLoading={exportPdf.isPending || photoQuery.isFetching}
          onPress={() => void handleExport()}
        />
      </BottomBar>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  pages: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
