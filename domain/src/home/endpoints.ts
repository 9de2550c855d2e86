import { z } from 'zod';
import { announcementSchema } from '../announcements/schemas';
import { defineEndpoint } from '../api/endpoint';
import { attendanceInputsSchema } from '../attendance/schemas';
import { changeCursorSchema } from '../changes/schemas';
import { profileSchema } from '../employees/schemas';
import { leaveBalanceSchema } from '../leave/balance-schemas';

const homeActivitySchema = z.object({
  latest_announcement: announcementSchema.nullable(),
  unread: z.object({
    announcements: z.number(),
    notifications: z.number(),
    /** Days whose changed plan has not been seen in Roster. */
    roster: z.number(),
    tasks: z.number(),
    tickets: z.number(),
  }),
});

export type HomeActivity = z.infer<typeof homeActivitySchema>;

const homeSchema = z.object({
  profile: profileSchema,
  /** The last days and the next weeks, from which the app works offline. */
  attendance: attendanceInputsSchema,
  leave_balances: z.array(leaveBalanceSchema),
  ...homeActivitySchema.shape,
  /** The response reflects every change up to this cursor. */
  change_cursor: changeCursorSchema,
});

export type Home = z.infer<typeof homeSchema>;

export const homeEndpoints = {
  getHome: defineEndpoint({
    method: 'GET',
    path: '/home',
    summary: 'Get all that Home shows',
    access: 'employee',
    admitsLeavers: true,
    reads: [
      'announcement',
      'company',
      'employee',
      'holiday',
      'leave_balance',
      'leave_request',
      'leave_type',
      'notification',
      'plan_change',
      'punch',
      'regularization',
      'shift',
      'site',
      'task',
      'ticket',
    ],
    response: homeSchema,
  }),
  getActivity: defineEndpoint({
    method: 'GET',
    path: '/home/activity',
    summary: "Get only Home's unread counts and latest announcement",
    access: 'employee',
    admitsLeavers: true,
    // No other part of Home may read these: their changes refresh only this part.
    reads: ['announcement', 'notification', 'plan_change', 'task', 'ticket'],
    response: homeActivitySchema,
  }),
};
