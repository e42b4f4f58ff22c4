import { ResumePreviewScreen } from '../../screens/resumePdf/ResumePreviewScreen';
import type { RouteTable } from '../RouteTable';

export type ResumePdfRouteParams = {
  ResumePreview: undefined;
};

export const RESUME_PDF_ROUTES: RouteTable<ResumePdfRouteParams> = {
  ResumePreview: { component: ResumePreviewScreen, audience: 'student' },
};
