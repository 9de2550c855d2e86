import type { RootStackParamList } from '../../../src/types/navigation';
import { pressButton } from './buttons';
import {
  addDraftClaim,
  addLeaveRequest,
  addLeaveType,
  addPayslip,
  addTask,
  addTicket,
  rejectOnboarding,
} from './records';
import {
  chooseOption,
  enterText,
  openScreen,
  type RunningApp,
} from './running-app';

export interface OpenForm {
  /** Where the form's write goes. */
  path: string;
  /** The text field that varies between attempts. */
  fieldLabel: string | RegExp;
  submitLabel: string;
  /** The buttons that lead to the field and back, if it is on another screen. */
  stepLabels?: [string, string];
  /** Answers with what the server holds of the field. Defaults to `path`. */
  readPath?: string;
  /** How many records one write stores. Defaults to 1. */
  recordCount?: number;
  /** A thread takes an edited retry as one more message. */
  isThread?: true;
  /** A screen that shows the field. Its params default to the created record's id. */
  resultScreen: [keyof RootStackParamList, object?];
  resultTab?: string;
}

/** Each opens its form, and fills in all but the field that varies. */
export const FORM_KINDS: Record<
  string,
  (app: RunningApp) => Promise<OpenForm>
> = {
  async 'a leave request'(app) {
    await openScreen('LeaveForm', {
      date: '2027-02-15',
      leaveTypeId: await addLeaveType(app),
    });
    return {
      path: '/leave-requests',
      fieldLabel: 'Reason',
      submitLabel: 'Submit',
      resultScreen: ['LeaveDetail'],
    };
  },
  async 'a leave cancellation'(app) {
    const id = await addLeaveRequest(app);
    await app.admin.patch(`/admin/leave-requests/${id}`, {
      status: 'approved',
    });
    await openScreen('LeaveCancellation', { id });
    return {
      path: `/leave-requests/${id}/cancellations`,
      fieldLabel: 'Reason',
      submitLabel: 'Ask to cancel',
      readPath: `/leave-requests/${id}`,
      resultScreen: ['LeaveDetail', { id }],
    };
  },
  async 'a regularization'() {
    await openScreen('Regularize', { date: '2027-02-04' });
    return {
      path: '/regularizations/batch',
      fieldLabel: 'Reason',
      submitLabel: 'Submit',
      readPath: '/regularizations',
      recordCount: 2,
      resultScreen: ['Regularizations', {}],
    };
  },
  async 'an advance'(app) {
    await addPayslip(app);
    await openScreen('AdvanceForm');
    await enterText('Amount', '1000');
    return {
      path: '/advances',
      fieldLabel: 'Reason',
      submitLabel: 'Submit',
      resultScreen: ['AdvanceDetail'],
    };
  },
  async 'a new claim'(app) {
    await openScreen('ExpenseForm');
    await enterText('Amount', '450');
    await pressButton(/^Category/);
    await chooseOption('Travel');
    app.offerFiles({ name: 'taxi.jpg' });
    await pressButton('Photos');
    return {
      path: '/expense-claims',
      fieldLabel: /^Description/,
      submitLabel: 'Submit claim',
      resultScreen: ['ExpenseDetail'],
    };
  },
  async 'the submit of a saved draft'(app) {
    const id = await addDraftClaim(app);
    await openScreen('ExpenseForm', { draftId: id });
    return {
      path: `/expense-claims/${id}`,
      fieldLabel: /^Description/,
      submitLabel: 'Submit claim',
      resultScreen: ['ExpenseDetail', { id }],
    };
  },
  async 'a ticket'() {
    await openScreen('TicketForm', {
      category: 'payroll',
      message: 'It is missing.',
    });
    return {
      path: '/tickets',
      fieldLabel: 'Subject',
      submitLabel: 'Send to HR',
      resultScreen: ['TicketThread'],
    };
  },
  async 'a reply'(app) {
    const id = await addTicket(app);
    await openScreen('TicketThread', { id });
    return {
      path: `/tickets/${id}/messages`,
      fieldLabel: 'Write a reply',
      submitLabel: 'Send',
      isThread: true,
      resultScreen: ['TicketThread', { id }],
    };
  },
  async 'a comment'(app) {
    const id = await addTask(app);
    await openScreen('TaskDetail', { id });
    return {
      path: `/tasks/${id}/comments`,
      fieldLabel: 'Add a comment',
      submitLabel: 'Send',
      isThread: true,
      resultScreen: ['TaskDetail', { id }],
    };
  },
  async 'a time log'(app) {
    const id = await addTask(app);
    await openScreen('TaskDetail', { id });
    await pressButton('Log time');
    await enterText('Minutes', '45');
    return {
      path: `/tasks/${id}/time-logs`,
      fieldLabel: /^Note/,
      submitLabel: 'Save',
      resultScreen: ['TaskDetail', { id }],
      resultTab: 'Time log',
    };
  },
  async onboarding(app) {
    await rejectOnboarding(app);
    return {
      path: '/me/onboarding',
      fieldLabel: 'Home address',
      stepLabels: ['Edit: Contact details', 'Done'],
      submitLabel: 'Send for review',
      readPath: '/me',
      resultScreen: ['PersonalDetails', {}],
    };
  },
};
