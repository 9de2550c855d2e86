import type { TicketStatus } from '@muster/domain/tickets/schemas';
import type { Tone } from '../../themes/colors';

export const TICKET_TONES: Record<TicketStatus, Tone> = {
  open: 'waiting',
  in_progress: 'neutral',
  resolved: 'good',
  closed: 'muted',
};
