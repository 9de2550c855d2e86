import { patternAdminEndpoints } from '@muster/domain/schedule/pattern-admin-endpoints';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { formatShift, parseShift } from './shift-text';
import { useAdminQuery } from './useAdminQuery';
import { useSiteNames } from './useSiteNames';

const { createPattern, deletePattern, listPatterns, putEmployeePattern } =
  patternAdminEndpoints;

export function PatternForms({ employeeId }: { employeeId: string }) {
  const siteNames = useSiteNames();
  const patterns = useAdminQuery(listPatterns, { query: {} });
  const patternNames = Object.fromEntries(
    (patterns.data?.items ?? []).map(({ id, name }) => [id, name]),
  );

  return (
    <>
      <DeskForm
        title="Assign a pattern"
        submitLabel="Assign pattern"
        fields={{
          pattern: {
            label: 'Pattern',
            options: { '': 'None', ...patternNames },
            isOptional: true,
          },
          starts_on: { label: 'From', type: 'date' },
        }}
        onSubmit={({ pattern, starts_on }) =>
          callAdmin(putEmployeePattern, {
            params: { id: employeeId },
            body: { pattern_id: pattern || null, starts_on },
          })
        }
      />
      <DeskForm
        title="New pattern"
        submitLabel="Add pattern"
        fields={{
          name: { label: 'Name' },
          days: {
            label: 'Days',
            defaultValue: '06:00-14:00, 22:00-06:00, off',
          },
          site: {
            label: 'Site',
            options: { '': 'Home site', ...siteNames },
            isOptional: true,
          },
          holidays: {
            label: 'Holidays',
            options: { off: 'Days off', worked: 'Worked' },
          },
        }}
        onSubmit={({ name, days, site, holidays }) =>
          callAdmin(createPattern, {
            body: {
              name,
              days: days.split(',').map(day => parseShift(day, site)),
              works_on_holidays: holidays === 'worked',
            },
          })
        }
      />
      <RecordList
        title="Patterns"
        query={patterns}
        emptyText="No patterns."
        describeRecord={({ id, name, days }) => ({
          title: name,
          details: days.map(day => formatShift(day, siteNames)).join('\n'),
          actions: [
            {
              label: 'Remove',
              runAction: () => callAdmin(deletePattern, { params: { id } }),
            },
          ],
        })}
      />
    </>
  );
}
