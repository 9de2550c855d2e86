import type { Message } from '@muster/domain/messages/schemas';
import { useEffect, useRef } from 'react';
import type { ReadMark } from '../../services/writes/read-marks';
import { useIsScreenVisible } from '../app/useIsScreenVisible';
import { useServices } from '../app/useServices';

/** Calls `markRead` when the employee sees `unreadId`. */
export function useReadMark(
  unreadId: string | undefined,
  markRead: (id: string) => void,
): void {
  const isVisible = useIsScreenVisible();
  // A refetch shows the record as unread for as long as its mark is retried.
  const markedId = useRef<string>(undefined);

  useEffect(() => {
    if (unreadId && isVisible && unreadId !== markedId.current) {
      markedId.current = unreadId;
      markRead(unreadId);
    }
  });
}

/** `messages` are oldest first, and undefined unless the thread is unread. */
export function useThreadReadMark(mark: ReadMark, messages?: Message[]) {
  const { readMarks } = useServices();
  const replies = messages?.filter(message => message.author_role === 'admin');
  const last_read_id = replies?.at(-1)?.id ?? mark.id;
  useReadMark(messages && `${last_read_id}/${mark.version}`, () =>
    readMarks.addMark({ ...mark, last_read_id }),
  );
}
