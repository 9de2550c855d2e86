import { scheduleAdminEndpoints } from '@muster/domain/schedule/admin-endpoints';
import { toLocalDate } from '@muster/domain/time/zone';
import { DEMO_TIME_ZONE } from '../../../demo/logins';
import { callAdmin } from './admin-client';
import { DeskForm, splitChoices } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';
import { formatSiteNames, useSiteNames } from './useSiteNames';

const { createHoliday, deleteHoliday, listHolidays } = scheduleAdminEndpoints;

export function HolidaysDesk() {
  const siteNames = useSiteNames();
  const query = useAdminQuery(listHolidays, {
    query: { from: toLocalDate(Date.now(), DEMO_TIME_ZONE) },
  });

  return (
    <>
      <DeskForm
        title="Holiday"
        submitLabel="Add holiday"
        fields={{
          date: { label: 'Date', type: 'date' },
          name: { label: 'Name' },
          sites: { label: 'Only at', options: siteNames, isMultiple: true },
        }}
        onSubmit={({ sites, ...fields }) =>
          callAdmin(createHoliday, {
            body: { ...fields, site_ids: splitChoices(sites) },
          })
        }
      />
      <RecordList
        title="Coming holidays"
        query={query}
        emptyText="No holidays."
        describeRecord={({ id, date, name, site_ids }) => ({
          title: `${date} · ${name}`,
          details: formatSiteNames(siteNames, site_ids) || 'Every site',
          actions: [
            {
              label: 'Remove',
              runAction: () => callAdmin(deleteHoliday, { params: { id } }),
            },
          ],
        })}
      />
    </>
  );
}
