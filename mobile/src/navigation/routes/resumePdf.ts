import type { RouteTable } from '../RouteTable';

export type ResumePdfRouteParams = {
  ResumePreview: undefined;
};

export const RESUME_PDF_ROUTES: RouteTable<ResumePdfRouteParams> = {};
