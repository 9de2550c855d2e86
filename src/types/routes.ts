// The screen catalogue's Node project reads these, so this file has no imports.

export type TabParamList = {
  Home: undefined;
  Attendance: undefined;
  Leave: undefined;
  Pay: undefined;
};

/** Every route of the root stack except the one that holds the tabs. */
export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  Activation: undefined;
  PermissionsPrimer: undefined;
  Onboarding: undefined;
  Punch: undefined;
  PendingUploads: undefined;
  DayDetail: { date: string };
  /** `date` is the shift's; `time` (`HH:mm`, company zone) can fall on the next. */
  Regularize:
    { date?: string; punchType?: 'in' | 'out'; time?: string } | undefined;
  Regularizations: undefined;
  Roster: undefined;
  Holidays: undefined;
  LeaveForm: { date?: string; leaveTypeId?: string } | undefined;
  LeaveDetail: { id: string };
  LeaveCancellation: { id: string; date?: string };
  /** `id` is the leave type's. */
  LeaveStatement: { id: string; year?: number };
  /** By default the current pay period. */
  Timesheet: { month: string } | undefined;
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
  TicketForm:
    | {
        subject?: string;
        category?: string;
        message?: string;
        /** The ticket whose unsent reply `message` is. */
        closedTicketId?: string;
      }
    | undefined;
  TicketThread: { id: string };
  Notifications: undefined;
  Profile: undefined;
  PersonalDetails: undefined;
  Sessions: undefined;
  TrackingStatus: undefined;
  /** The Attendance and Pay tabs as a leaver opens them. */
  AttendanceHistory: undefined;
  Payslips: undefined;
};
