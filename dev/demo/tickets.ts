import type { NewTicket, TicketStatus } from '@muster/domain/tickets/schemas';
import { addDays, MINUTE_MS } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { createAdminReply } from '../../server/src/features/tickets/message-service';
import {
  createTicket,
  decideTicket,
  markTicketRead,
} from '../../server/src/features/tickets/service';
import type { DemoSeed, Seeder } from './demo-seed';
import type { DemoRole } from './logins';

interface DemoTicket extends NewTicket {
  role: DemoRole;
  ageDays: number;
  reply?: string;
  /** Without it, the reply stays unread. */
  finalStatus?: TicketStatus;
}

const TICKETS: DemoTicket[] = [
  {
    role: 'office',
    ageDays: 40,
    category: 'profile',
    subject: 'New home address',
    message: 'I have moved. What do you need to update my address?',
    reply: 'Bring any recent bill to the HR desk and we’ll update it.',
    finalStatus: 'closed',
  },
  {
    role: 'office',
    ageDays: 9,
    category: 'leave',
    subject: 'Doctor’s note for sick leave',
    message: 'Do I need a doctor’s note for one day of sick leave?',
    reply: 'No, only for three days or more in a row.',
    finalStatus: 'resolved',
  },
  {
    role: 'office',
    ageDays: 1,
    category: 'payroll',
    subject: 'Salary certificate for my bank',
    message:
      'My bank is asking for a salary certificate for the last three months. Could you issue one?',
    reply: 'Of course. Which branch should the letter be addressed to?',
  },
  {
    role: 'field',
    ageDays: 1,
    category: 'other',
    subject: 'Replacement staff card',
    message: 'My staff card has cracked. Can I collect a new one this week?',
  },
];

async function seedTicket(
  { context, clock, today, admin, employees }: DemoSeed,
  { role, ageDays, reply, finalStatus, ...newTicket }: DemoTicket,
): Promise<void> {
  clock.setTime(toEpochMs(addDays(today, -ageDays), '11:20', admin.timeZone));
  const { id } = await createTicket(context, employees[role], newTicket);
  clock.advanceTime(95 * MINUTE_MS);
  if (reply) {
    await createAdminReply(context, admin, id, reply);
  }
  if (finalStatus) {
    await markTicketRead(context, employees[role], id);
    await decideTicket(context, admin, id, { status: finalStatus });
  }
}

export const seedTickets: Seeder = async seed => {
  for (const ticket of TICKETS) {
    await seedTicket(seed, ticket);
  }
};
