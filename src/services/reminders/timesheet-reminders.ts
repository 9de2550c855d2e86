import { addDays } from '@muster/domain/time/calendar';
import { toEpochMs, toLocalDate } from '@muster/domain/time/zone';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import {
  countDaysToMend,
  getReviewStart,
} from '@muster/domain/timesheets/attention';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { z } from 'zod';
import type { LocalNotification } from '../../device/notifications';
import { formatMonth } from '../../utils/format-date';
import { listQueuedDates } from '../outbox/queued-dates';
import { createEmployeeValue } from '../storage/employee-value';
import { listCachedTimesheets } from '../timesheets/timesheet-cache';
import type { Services } from '../types';
import { REMINDER_ID_PREFIX } from './reminder-notification';

const REMINDER_TIME = '10:00';

function getNextDueAtMs(
  timesheet: Timesheet,
  nowMs: number,
  timeZone: string,
): number {
  const today = toLocalDate(nowMs, timeZone);
  const getDueAtMs = (date: string) => toEpochMs(date, REMINDER_TIME, timeZone);
  const nextDate = nowMs < getDueAtMs(today) ? today : addDays(today, 1);
  return Math.max(getDueAtMs(nextDate), getDueAtMs(getReviewStart(timesheet)));
}

function buildNotification(
  { i18n }: Services,
  timesheet: Timesheet,
  queuedDates: string[],
): LocalNotification {
  const { month } = timesheet;
  const t = i18n.getFixedT(null, 'timesheets');
  return {
    id: `${REMINDER_ID_PREFIX}timesheet/${month}`,
    channel: { id: 'reminders', name: i18n.t('channel', { ns: 'reminders' }) },
    title: t('prompt.title', {
      count: countDaysToMend(timesheet, queuedDates),
    }),
    body: t('prompt.message', { month: formatMonth(i18n.t, month) }),
    data: { type: 'timesheet_reminder', month },
  };
}

/** Each period's time is stored, so that a reminder that has gone out is not scheduled again. */
export function planTimesheetReminders(
  services: Services,
  inputs: AttendanceInputs,
) {
  const storedTimes = createEmployeeValue(
    services,
    'timesheet-reminders',
    z.record(z.string(), z.number()),
  );
  const nowMs = services.clock.now();
  const dueTimes = Object.fromEntries(
    Object.entries(storedTimes.read() ?? {}).filter(
      ([, dueAtMs]) => dueAtMs <= nowMs,
    ),
  );
  const queuedDates = listQueuedDates(services.outbox.getPunches(), inputs);
  const reminders = listCachedTimesheets(services)
    .filter(timesheet => countDaysToMend(timesheet, queuedDates) > 0)
    .map(timesheet => ({
      month: timesheet.month,
      notification: buildNotification(services, timesheet, queuedDates),
      dueAtMs:
        dueTimes[timesheet.month] ??
        getNextDueAtMs(timesheet, nowMs, inputs.timezone),
    }));
  for (const { month, dueAtMs } of reminders) {
    dueTimes[month] = dueAtMs;
  }
  storedTimes.write(dueTimes);
  return reminders;
}
