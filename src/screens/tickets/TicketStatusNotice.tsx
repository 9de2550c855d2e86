import type { Ticket } from '@muster/domain/tickets/schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { TICKET_TONES } from './ticket-tones';

interface TicketStatusNoticeProps {
  ticket: Ticket;
}

/** Explains a resolved or closed ticket, with the admin's note if there is one. */
export function TicketStatusNotice({ ticket }: TicketStatusNoticeProps) {
  const { t } = useTranslation('tickets');
  const { status, reviewer_note: note } = ticket;
  if (status !== 'resolved' && status !== 'closed') {
    return null;
  }
  const hint = t(`thread.${status}.hint`);
  return (
    <Notice
      tone={TICKET_TONES[status]}
      title={t(`thread.${status}.title`)}
      message={note ? `${note}\n${hint}` : hint}
    />
  );
}
