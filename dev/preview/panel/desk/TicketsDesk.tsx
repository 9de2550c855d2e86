import { ticketAdminEndpoints } from '@muster/domain/tickets/admin-endpoints';
import type { TicketStatus } from '@muster/domain/tickets/schemas';
import { isTicketReadOnly } from '@muster/domain/tickets/status';
import { callAdmin } from './admin-client';
import { MessageLog } from './parts/MessageLog';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const { createMessage, decideTicket, getTicket, listTickets } =
  ticketAdminEndpoints;

function TicketMessages({ id }: { id: string }) {
  const { data } = useAdminQuery(getTicket, { params: { id } });
  return <MessageLog messages={data?.messages} />;
}

function listActions(id: string): RecordRowProps['actions'] {
  const params = { id };
  const setStatus = (status: TicketStatus, note: string | undefined) =>
    callAdmin(decideTicket, { params, body: { status, reviewer_note: note } });
  return [
    {
      label: 'Reply',
      tone: 'primary',
      runAction: (text = '') =>
        callAdmin(createMessage, { params, body: { body: text } }),
    },
    { label: 'Resolve', runAction: note => setStatus('resolved', note) },
    {
      label: 'Close',
      tone: 'danger',
      runAction: note => setStatus('closed', note),
    },
  ];
}

export function TicketsDesk() {
  const query = useAdminQuery(listTickets, { query: { limit: 20 } });
  return (
    <RecordList
      title="Newest tickets"
      query={query}
      emptyText="No tickets."
      describeRecord={({ id, employee_id, subject, category, status }) => ({
        title: `${subject} (${category})`,
        employeeId: employee_id,
        status,
        details: <TicketMessages id={id} />,
        noteLabel: 'Reply or note',
        actions: isTicketReadOnly(status) ? [] : listActions(id),
      })}
    />
  );
}
