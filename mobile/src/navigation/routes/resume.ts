import type { ResumeSectionName } from '@engawa/core';
import { ResumeSectionScreen } from '../../screens/resume/ResumeSectionScreen';
import type { RouteTable } from '../RouteTable';

export type ResumeRouteParams = {
  ResumeSection: { section: ResumeSectionName };
};

export const RESUME_ROUTES: RouteTable<ResumeRouteParams> = {
  ResumeSection: { component: ResumeSectionScreen, audience: 'student' },
};
