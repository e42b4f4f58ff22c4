import { buildResumeSnapshot } from '@engawa/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useStudentSession } from '../../data/auth/useSession';
import { useQrUrl } from '../../data/qr/useQrUrl';
import { useSetVisibility } from '../../data/qr/useSetVisibility';
import { useDraftedResume } from '../../data/resume/useDraftedResume';
import { useLoadedProfile } from '../../data/resume/useLoadedProfile';
import { requestDecision } from '../../stores/feedbackStore';
import { MissingContentNotice } from './MissingContentNotice';
import { ResumePdfPreview } from './ResumePdfPreview';

export function ResumePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useStudentSession();
  const profile = useDraftedResume(useLoadedProfile());
  const resume = useMemo(() => buildResumeSnapshot(profile, phone), [profile, phone]);
  const qrUrl = useQrUrl();
  const setVisibility = useSetVisibility();

  async function confirmExport(): Promise<boolean> {
    if (profile.visible) return true;
    const decision = await requestDecision({
      title: t('resumePdf.hidden.title'),
      message: t('resumePdf.hidden.message'),
      confirmLabel: t('resumePdf.hidden.confirm'),
      cancelLabel: t('resumePdf.hidden.cancel'),
    });
    if (decision === 'confirmed') setVisibility.run(true);
    return decision !== 'dismissed';
  }

  return (
    <Screen title={t('resumePdf.title')} isScrollable={false}>
      <ResumePdfPreview
        resume={resume}
        qrUrl={qrUrl}
        notice={<MissingContentNotice resume={resume} />}
        confirmExport={confirmExport}
      />
    </Screen>
  );
}
