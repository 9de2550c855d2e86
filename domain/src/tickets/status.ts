import type { Message } from '../messages/schemas';
import type { TicketStatus } from './schemas';

export function isTicketReadOnly(status: TicketStatus): boolean {
  return status === 'closed';
}

export function getStatusAfterReply(
  status: TicketStatus,
  authorRole: Message['author_role'],
): TicketStatus {
  if (authorRole === 'admin' && status === 'open') {
    return 'in_progress';
  }
  if (authorRole === 'employee' && status === 'resolved') {
    return 'open';
  }
  return status;
}
