import type { Message } from '@muster/domain/messages/schemas';
import { formatInstant } from '../../format';

const AUTHOR_LABELS = { employee: 'Employee', admin: 'Admin' };

interface MessageLogProps {
  messages: Message[] | undefined;
}

export function MessageLog({ messages = [] }: MessageLogProps) {
  return messages.map(({ id, author_role, created_at, body }) => (
    <p key={id}>
      <span className="muted">
        {AUTHOR_LABELS[author_role]}, {formatInstant(created_at)}:
      </span>{' '}
      {body}
    </p>
  ));
}
