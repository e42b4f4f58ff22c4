import { MeetingsScreen } from '../../screens/meetings/MeetingsScreen';
import { ProposeMeetingScreen } from '../../screens/meetings/ProposeMeetingScreen';
import type { RouteTable } from '../RouteTable';

export type MeetingRouteParams = {
  Meetings: undefined;
  ProposeMeeting: { studentId: string };
};

export const MEETING_ROUTES: RouteTable<MeetingRouteParams> = {
  Meetings: { component: MeetingsScreen, audience: 'member' },
  ProposeMeeting: { component: ProposeMeetingScreen, audience: 'recruiter' },
};
