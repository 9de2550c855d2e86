import { announcementAdminEndpoints } from '@muster/domain/announcements/admin-endpoints';
import { formatInstant } from '../format';
import { callAdmin } from './admin-client';
import { DeskForm, splitChoices } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';
import { formatSiteNames, useSiteNames } from './useSiteNames';

const { createAnnouncement, listAnnouncements } = announcementAdminEndpoints;

export function AnnouncementsDesk() {
  const siteNames = useSiteNames();
  const query = useAdminQuery(listAnnouncements, { query: {} });
  return (
    <>
      <DeskForm
        title="New announcement"
        fields={{
          title: { label: 'Title' },
          body: { label: 'Text', type: 'textarea' },
          sites: { label: 'Only to', options: siteNames, isMultiple: true },
        }}
        submitLabel="Publish"
        onSubmit={({ sites, ...fields }) =>
          callAdmin(createAnnouncement, {
            body: { ...fields, site_ids: splitChoices(sites) },
          })
        }
      />
      <RecordList
        title="Published"
        query={query}
        emptyText="No announcements."
        describeRecord={({ title, body, site_ids, published_at }) => ({
          title,
          details: `${formatInstant(published_at)} · ${formatSiteNames(siteNames, site_ids) || 'Everyone'}\n${body}`,
        })}
      />
    </>
  );
}
