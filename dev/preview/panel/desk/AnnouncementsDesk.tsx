import { announcementAdminEndpoints } from '@muster/domain/announcements/admin-endpoints';
import { formatInstant } from '../format';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';

const { createAnnouncement, listAnnouncements } = announcementAdminEndpoints;

export function AnnouncementsDesk() {
  const query = useAdminQuery(listAnnouncements, { query: {} });
  return (
    <>
      <DeskForm
        title="New announcement"
        fields={{
          title: { label: 'Title' },
          body: { label: 'Text', type: 'textarea' },
        }}
        submitLabel="Publish"
        onSubmit={body => callAdmin(createAnnouncement, { body })}
      />
      <RecordList
        title="Published"
        query={query}
        emptyText="No announcements."
        describeRecord={({ title, body, published_at }) => ({
          title,
          details: `${formatInstant(published_at)}\n${body}`,
        })}
      />
    </>
  );
}
