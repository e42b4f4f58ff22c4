import { ApplicationPdfScreen } from '../../screens/applications/ApplicationPdfScreen';
import { ApplyScreen } from '../../screens/applications/apply/ApplyScreen';
import { ApplicationReviewScreen } from '../../screens/applications/recruiter/ApplicationReviewScreen';
import { MyApplicationScreen } from '../../screens/applications/student/MyApplicationScreen';
import { MyApplicationsScreen } from '../../screens/applications/student/MyApplicationsScreen';
import type { RouteTable } from '../RouteTable';

export type ApplicationRouteParams = {
  Apply: { postingId: string };
  MyApplications: undefined;
  MyApplication: { applicationId: string };
  ApplicationReview: { applicationId: string };
  ApplicationPdf: { applicationId: string };
};

export const APPLICATION_ROUTES: RouteTable<ApplicationRouteParams> = {
  Apply: { component: ApplyScreen, audience: 'student' },
  MyApplications: { component: MyApplicationsScreen, audience: 'student', path: 'applications' },
  MyApplication: { component: MyApplicationScreen, audience: 'student', path: 'applications/:applicationId' },
  ApplicationReview: {
    component: ApplicationReviewScreen,
    audience: 'recruiter',
    path: 'applicants/:applicationId',
  },
  ApplicationPdf: { component: ApplicationPdfScreen, audience: 'member' },
};
