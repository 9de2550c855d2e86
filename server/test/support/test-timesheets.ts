import type { CompanyPatch } from '@muster/domain/company/schemas';
import { getWeekday, listDates } from '@muster/domain/time/calendar';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { buildPunchRecord, sendPunchBatch } from './punches';
import { requireSuccess } from './test-client';
import { createLeaveFixture } from './test-leave';
import type { TestServer } from './test-server';

/** A new company with one employee. Every date is `MM-DD` in 2027. */
export async function createTimesheetFixture(
  server: TestServer,
  settings: CompanyPatch = {},
) {
  const leave = await createLeaveFixture(server, 800);
  const { admin, employee } = leave;
  await requireSuccess(admin.patch('/admin/company', settings));
  const unpaidTypeId = await leave.addType('Unpaid', {
    paid: false,
    limited: false,
  });

  function addWork(dates: string[], inTime = '09:00', outTime = '17:00') {
    const punches = dates.flatMap(date => [
      buildPunchRecord('in', `${date} ${inTime}`),
      buildPunchRecord('out', `${date} ${outTime}`),
    ]);
    return sendPunchBatch(employee, server.clock.now(), punches);
  }

  function sendClosing(month: string, body?: object) {
    return admin.post(`/admin/pay-periods/${month}/close`, body);
  }

  function sendDayRequest(date: string, outTime: string) {
    const regularizations = Object.entries({ in: '09:00', out: outTime }).map(
      ([punch_type, time]) => ({
        date: `2027-${date}`,
        punch_type,
        proposed_time: `2027-${date}T${time}:00+05:30`,
        reason: 'Flat battery',
      }),
    );
    return employee.post('/regularizations/batch', { regularizations });
  }

  return {
    ...leave,
    unpaidTypeId,
    addWork,
    sendClosing,
    sendDayRequest,
    addPunch: (type: 'in' | 'out', time: string) =>
      sendPunchBatch(employee, server.clock.now(), [
        buildPunchRecord(type, time),
      ]),
    workWeekdays: (from: string, to: string, skippedDates: string[] = []) =>
      addWork(
        listDates(`2027-${from}`, `2027-${to}`)
          .filter(date => !['sat', 'sun'].includes(getWeekday(date)))
          .map(date => date.slice(5))
          .filter(date => !skippedDates.includes(date)),
      ),
    closePeriod: (month: string) =>
      requireSuccess(sendClosing(month, { accept_exceptions: true })),
    sendReopening: (month: string) =>
      admin.post(`/admin/pay-periods/${month}/reopen`, {
        reason: 'Closed too early',
      }),
    getTimesheet: (month: string): Promise<Timesheet> =>
      requireSuccess(employee.get(`/timesheets/${month}`)),
    downloadExport: async (kind: string, month: string): Promise<string> =>
      String(
        await requireSuccess(
          admin.get(`/admin/exports/${kind}?month=${month}`),
        ),
      ),

    async regularizeDay(date: string, outTime: string) {
      const { items } = await requireSuccess(sendDayRequest(date, outTime));
      await requireSuccess(
        admin.patch(`/admin/regularizations/${items[0].id}`, {
          status: 'approved',
        }),
      );
    },
  };
}

export type TimesheetFixture = Awaited<
  ReturnType<typeof createTimesheetFixture>
>;
