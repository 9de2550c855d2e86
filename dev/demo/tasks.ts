import type { NewTimeLog, TaskState } from '@muster/domain/tasks/schemas';
import { addDays, DAY_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import {
  createAdminComment,
  createEmployeeComment,
  createTimeLog,
} from '../../server/src/features/tasks/activity-service';
import {
  createTask,
  markTaskRead,
  updateTask,
} from '../../server/src/features/tasks/service';
import type { DemoSeed, Seeder } from './demo-seed';
import type { DemoRole } from './logins';

interface DemoTask {
  role: DemoRole;
  title: string;
  description: string;
  ageDays: number;
  dueInDays: number;
  /** Without it, the task is newly assigned and unread. */
  state?: TaskState;
  /** One a day, from the day after the assignment. */
  timeLogs?: NewTimeLog[];
  comments?: { question: string; answer: string };
}

const TASKS: DemoTask[] = [
  {
    role: 'office',
    title: 'Update the emergency contact list',
    description: 'Confirm one contact number for everyone at Head Office.',
    ageDays: 14,
    dueInDays: -7,
    state: { status: 'done', progress_pct: 100 },
    timeLogs: [{ minutes: 75 }],
  },
  {
    role: 'office',
    title: 'Renew the fire safety certificate',
    description: 'Book the inspection, then file the new certificate.',
    ageDays: 10,
    dueInDays: -2,
    state: { status: 'blocked', progress_pct: 30 },
    timeLogs: [{ minutes: 30, note: 'Called the inspector’s office' }],
  },
  {
    role: 'office',
    title: 'Reconcile vendor invoices',
    description:
      'Match last month’s invoices to their purchase orders, and list any that differ.',
    ageDays: 3,
    dueInDays: 2,
    state: { status: 'in_progress', progress_pct: 60 },
    timeLogs: [
      { minutes: 90, note: 'Packaging vendors' },
      { minutes: 135, note: 'Transport vendors' },
    ],
    comments: {
      question: 'Two transport invoices have no purchase order.',
      answer: 'List them separately and I’ll ask the Depot.',
    },
  },
  {
    role: 'office',
    title: 'Order stationery for next quarter',
    description: 'Collect each team’s list and send one order.',
    ageDays: 1,
    dueInDays: 7,
  },
  {
    role: 'night',
    title: 'Count the stock in aisle 4',
    description: 'Note damaged cartons separately.',
    ageDays: 2,
    dueInDays: 0,
    state: { status: 'in_progress', progress_pct: 40 },
    timeLogs: [{ minutes: 120, note: 'Racks A to C' }],
  },
  {
    role: 'field',
    title: 'Visit the new retailers on the north route',
    description: 'Hand over the price list and note their first orders.',
    ageDays: 1,
    dueInDays: 3,
  },
];

async function seedTask(seed: DemoSeed, task: DemoTask): Promise<void> {
  const { context, clock, today, admin } = seed;
  const employee = seed.employees[task.role];
  clock.setTime(
    toEpochMs(addDays(today, -task.ageDays), '15:10', admin.timeZone),
  );
  const { id } = await createTask(context, admin, {
    employee_id: employee.employeeId,
    title: task.title,
    description: task.description,
    due_date: addDays(today, task.dueInDays),
  });

  if (task.state) {
    await markTaskRead(context, employee, id);
    await updateTask(context, employee, id, task.state);
  }
  for (const timeLog of task.timeLogs ?? []) {
    clock.advanceTime(DAY_MS);
    await createTimeLog(context, employee, id, timeLog);
  }
  if (task.comments) {
    const { question, answer } = task.comments;
    await createEmployeeComment(context, employee, id, { body: question });
    clock.advanceTime(25 * MINUTE_MS);
    await createAdminComment(context, admin, id, answer);
  }
}

export const seedTasks: Seeder = async seed => {
  for (const task of TASKS) {
    await seedTask(seed, task);
  }
};
