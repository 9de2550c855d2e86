import { scheduleAdminEndpoints } from '@muster/domain/schedule/admin-endpoints';
import { getLastNotifiedDate } from '@muster/domain/schedule/plan-changes';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import { useState } from 'react';
import { DEMO_TIME_ZONE } from '../../../demo/logins';
import { Card } from '../parts/Card';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { PatternForms } from './PatternForms';
import { formatShift, parseShift } from './shift-text';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';
import { useSiteNames } from './useSiteNames';

const { deleteShift, listEmployeeRoster, listShifts, putShifts } =
  scheduleAdminEndpoints;

function EmployeeRoster({ id }: { id: string }) {
  const siteNames = useSiteNames();
  const from = toLocalDate(Date.now(), DEMO_TIME_ZONE);
  const range = { from, to: getLastNotifiedDate(from) };
  const roster = useAdminQuery(listEmployeeRoster, {
    params: { id },
    query: range,
  });
  const shifts = useAdminQuery(listShifts, {
    query: { ...range, employee_id: id },
  });
  const items = roster.data?.items.map(day => ({ ...day, id: day.date }));

  function describeDay(day: RosterDay): RecordRowProps {
    const { date } = day;
    const removal = {
      label: 'Remove shift',
      runAction: () => callAdmin(deleteShift, { params: { id, date } }),
    };
    return {
      title: `${date} · ${formatShift(day, siteNames)}`,
      actions: shifts.data?.items.some(shift => shift.date === date)
        ? [removal]
        : [],
    };
  }

  return (
    <>
      <DeskForm
        title="Set one shift"
        submitLabel="Save shift"
        fields={{
          date: { label: 'Date', type: 'date' },
          shift: { label: 'Times, or off', defaultValue: '22:00-06:00' },
          site: {
            label: 'Site',
            options: { '': 'Home site', ...siteNames },
            isOptional: true,
          },
          holiday: {
            label: 'On a holiday',
            options: { off: 'Day off', worked: 'Worked' },
          },
        }}
        onSubmit={({ date, shift, site, holiday }) =>
          callAdmin(putShifts, {
            body: {
              shifts: [
                {
                  ...parseShift(shift, site),
                  employee_id: id,
                  date,
                  works_on_holiday: holiday === 'worked',
                },
              ],
            },
          })
        }
      />
      <RecordList<RosterDay & { id: string }>
        title="Next two weeks"
        query={{ data: items && { items }, error: roster.error }}
        emptyText="No dates."
        describeRecord={describeDay}
      />
      <PatternForms employeeId={id} />
    </>
  );
}

export function RosterDesk() {
  const employeeNames = useEmployeeNames();
  const [selectedId, setSelectedId] = useState<string>();
  const employeeId = selectedId ?? Object.keys(employeeNames)[0];

  return (
    <>
      <Card title="Roster of">
        <select
          aria-label="Employee"
          value={employeeId}
          onChange={event => setSelectedId(event.target.value)}
        >
          {Object.entries(employeeNames).map(([id, name]) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </Card>
      {employeeId && <EmployeeRoster id={employeeId} />}
    </>
  );
}
