import type { Reminder } from '@muster/domain/reminders/reminders';
import { toLocalTime } from '@muster/domain/time/zone';
import type { i18n as I18n } from 'i18next';
import type { LocalNotification } from '../../device/notifications';

export const REMINDER_ID_PREFIX = 'reminder/';

export function buildReminderNotification(
  i18n: I18n,
  { kind, shift, siteName }: Reminder,
  timeZone: string,
): LocalNotification {
  const t = i18n.getFixedT(null, 'reminders');
  const values = {
    context: siteName ? 'site' : undefined,
    site: siteName,
    start: toLocalTime(shift.startMs, timeZone),
    end: toLocalTime(shift.endMs, timeZone),
  };
  return {
    id: `${REMINDER_ID_PREFIX}${kind}/${shift.date}`,
    channel: { id: 'reminders', name: t('channel') },
    title: t(`${kind}.title`, values),
    body: t(`${kind}.body`, values),
    data: { type: 'punch_reminder' },
  };
}
