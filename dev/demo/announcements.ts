import { DAY_MS, HOUR_MS } from '@muster/domain/time/calendar';
import {
  createAnnouncement,
  markAnnouncementRead,
} from '../../server/src/features/announcements/service';
import type { Seeder } from './demo-seed';

const ANNOUNCEMENTS = [
  {
    ageMs: 34 * DAY_MS,
    title: 'Payslips are now in the app',
    body: 'Open the Pay tab to see each month’s earnings and deductions, or to download a PDF.\n\nIf a figure looks wrong, raise a ticket under Support.',
  },
  {
    ageMs: 12 * DAY_MS,
    title: 'Free health check at both sites',
    body: 'A medical team visits Head Office and the Depot next month. A check takes about 20 minutes and counts as work time.',
  },
  {
    ageMs: 3 * DAY_MS,
    title: 'Send expense claims by the 25th',
    body: 'Claims approved by the 25th are paid with that month’s salary. Attach a receipt to each one.',
  },
  {
    ageMs: 2 * HOUR_MS,
    title: 'New shuttle from the metro',
    body: 'From next week a free shuttle runs between the metro station and both sites.\n\nTo Head Office: 08:20 and 08:40, returning at 18:15.\nTo the Depot: 21:30, returning at 06:15.\n\nShow your staff card to the driver.',
  },
];

export const seedAnnouncements: Seeder = async seed => {
  const { context, clock, now, admin, employees } = seed;
  for (const { ageMs, ...content } of ANNOUNCEMENTS) {
    clock.setTime(now - ageMs);
    const { id } = await createAnnouncement(context, admin, content);
    const readers = ageMs > DAY_MS ? Object.values(employees) : [];
    for (const reader of readers) {
      await markAnnouncementRead(context, reader, id);
    }
  }
};
