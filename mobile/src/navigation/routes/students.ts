import type { RouteTable } from '../RouteTable';

export type StudentRouteParams = {
  StudentDetail: { studentId: string };
  ProfilePreview: undefined;
};

export const STUDENT_ROUTES: RouteTable<StudentRouteParams> = {};
