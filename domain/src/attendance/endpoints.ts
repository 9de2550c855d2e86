import { defineEndpoint } from '../api/endpoint';
import { dateRangeSchema } from '../api/fields';
import { attendanceInputsSchema, attendanceSchema } from './schemas';

export const attendanceEndpoints = {
  getAttendance: defineEndpoint({
    method: 'GET',
    path: '/attendance',
    summary: 'Get the days and totals of a range, with the inputs behind them',
    access: 'employee',
    admitsLeavers: true,
    reads: [
      'company',
      'employee',
      'holiday',
      'leave_request',
      'punch',
      'regularization',
      'shift',
    ],
    query: dateRangeSchema,
    response: attendanceSchema.extend({ inputs: attendanceInputsSchema }),
  }),
};
