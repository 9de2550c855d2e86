import type { Ticket } from '@muster/domain/tickets/schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { TICKET_TONES } from './ticket-tones';

interface TicketStatusNoticeProps {
  ticket: Ticket;
}

/** Explains a resolved or closed ticket. The admin's note is a message of the thread. */
export function TicketStatusNotice({ ticket }: TicketStatusNoticeProps) {
  const { t } = useTranslation('tickets');
  const { status } = ticket;
  if (status !== 'resolved' && status !== 'closed') {
    return null;
  }
  return (
    <Notice
      tone={TICKET_TONES[status]}
      title={t(`thread.${status}.title`)}
      message={t(`thread.${status}.hint`)}
    />
  );
}
