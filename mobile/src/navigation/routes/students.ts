import { ProfilePreviewScreen } from '../../screens/students/ProfilePreviewScreen';
import { StudentDetailScreen } from '../../screens/students/StudentDetailScreen';
import type { RouteTable } from '../RouteTable';

export type StudentRouteParams = {
  StudentDetail: { studentId: string };
  ProfilePreview: undefined;
};

export const STUDENT_ROUTES: RouteTable<StudentRouteParams> = {
  StudentDetail: { component: StudentDetailScreen, audience: 'recruiter', path: 'students/:studentId' },
  ProfilePreview: { component: ProfilePreviewScreen, audience: 'student', path: 'profile-preview' },
};
