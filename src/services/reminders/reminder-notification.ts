import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { Reminder } from '@muster/domain/reminders/reminders';
import { toLocalTime } from '@muster/domain/time/zone';
import type { i18n as I18n } from 'i18next';
import type { LocalNotification } from '../../device/notifications';

export const REMINDER_ID_PREFIX = 'reminder/';

export function buildReminderNotification(
  i18n: I18n,
  { kind, shift, siteName }: Reminder,
  inputs: AttendanceInputs,
): LocalNotification {
  const { timezone } =
    inputs.plans.find(plan => plan.date === shift.date) ?? inputs;
  const t = i18n.getFixedT(null, 'reminders');
  const values = {
    context: siteName ? 'site' : undefined,
    site: siteName,
    start: toLocalTime(shift.startMs, timezone),
    end: toLocalTime(shift.endMs, timezone),
  };
  return {
    id: `${REMINDER_ID_PREFIX}${kind}/${shift.date}`,
    channel: { id: 'reminders', name: t('channel') },
    title: t(`${kind}.title`, values),
    body: t(`${kind}.body`, values),
    data: { type: 'punch_reminder' },
  };
}
