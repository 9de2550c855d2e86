import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Attendance: undefined;
  Leave: undefined;
  Pay: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  PermissionsPrimer: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Punch: undefined;
  PendingUploads: undefined;
  DayDetail: { date: string };
  /** `date` is the shift's; `time` (`HH:mm`, company zone) can fall on the next. */
  Regularize:
    { date?: string; punchType?: 'in' | 'out'; time?: string } | undefined;
  Regularizations: undefined;
  Roster: undefined;
  Holidays: undefined;
  LeaveForm: undefined;
  LeaveDetail: { id: string };
  PayslipDetail: { id: string };
  PayslipPdf: { id: string };
  Expenses: undefined;
  ExpenseForm: { draftId: string } | undefined;
  ExpenseDetail: { id: string };
  MediaViewer: { path: string; mime: string; title: string };
  Advances: undefined;
  AdvanceForm: undefined;
  AdvanceDetail: { id: string };
  Tasks: undefined;
  TaskDetail: { id: string };
  Announcements: undefined;
  AnnouncementDetail: { id: string };
  Tickets: undefined;
  TicketForm: { subject?: string; category?: string } | undefined;
  TicketThread: { id: string };
  Notifications: undefined;
  Profile: undefined;
  PersonalDetails: undefined;
  TrackingStatus: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
