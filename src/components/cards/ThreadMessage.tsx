import type { Message } from '@muster/domain/messages/schemas';
import { useFormat } from '../../hooks/format/useFormat';
import { MessageBubble } from './MessageBubble';

interface ThreadMessageProps {
  message: Message;
  authorName: string;
}

export function ThreadMessage({ message, authorName }: ThreadMessageProps) {
  const { formatDateTime } = useFormat();
  return (
    <MessageBubble
      body={message.body}
      caption={`${authorName} · ${formatDateTime(message.created_at)}`}
      isOwn={message.author_role === 'employee'}
    />
  );
}
