import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './routes/account';
import type { ApplicationRouteParams } from './routes/applications';
import type { AuthRouteParams } from './routes/auth';
import type { ChatRouteParams } from './routes/chat';
import type { CompanyRouteParams } from './routes/companies';
import type { EntrySheetRouteParams } from './routes/entrySheets';
import type { EventRouteParams } from './routes/events';
import type { GuidanceRouteParams } from './routes/guidance';
import type { InterestRouteParams } from './routes/interests';
import type { MeetingRouteParams } from './routes/meetings';
import type { MyPageRouteParams } from './routes/myPage';
import type { NotificationRouteParams } from './routes/notifications';
import type { PostingRouteParams } from './routes/postings';
import type { QrRouteParams } from './routes/qr';
import type { ResumeRouteParams } from './routes/resume';
import type { ResumePdfRouteParams } from './routes/resumePdf';
import type { SearchRouteParams } from './routes/search';
import type { StaffRouteParams } from './routes/staff';
import type { StudentRouteParams } from './routes/students';
import type { RecruiterTabParams, StudentTabParams } from './tabParams';

export type RootStackParams = {
  StudentTabs: NavigatorScreenParams<StudentTabParams> | undefined;
  RecruiterTabs: NavigatorScreenParams<RecruiterTabParams> | undefined;
  Restricted: undefined;
} & AccountRouteParams &
  ApplicationRouteParams &
  AuthRouteParams &
  ChatRouteParams &
  CompanyRouteParams &
  EntrySheetRouteParams &
  EventRouteParams &
  GuidanceRouteParams &
  InterestRouteParams &
  MeetingRouteParams &
  MyPageRouteParams &
  NotificationRouteParams &
  PostingRouteParams &
  QrRouteParams &
  ResumeRouteParams &
  ResumePdfRouteParams &
  SearchRouteParams &
  StaffRouteParams &
  StudentRouteParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

// Types `useNavigation()` everywhere, by the declaration merging that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
