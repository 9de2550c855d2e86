import { useEffect } from 'react';
import { useIsOnline } from '../app/useIsOnline';
import { useIsScreenVisible } from '../app/useIsScreenVisible';

interface ReadMarkOptions {
  id: string;
  isUnread: boolean;
  /** Each new response that is still unread sends the mark again. */
  dataUpdatedAt: number;
  markRead(input: { params: { id: string } }): void;
}

/** Marks a record as read while the employee can see its screen. */
export function useReadMark({
  id,
  isUnread,
  dataUpdatedAt,
  markRead,
}: ReadMarkOptions): void {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isUnread && isVisible && isOnline) {
      markRead({ params: { id } });
    }
  }, [id, isUnread, isVisible, isOnline, dataUpdatedAt, markRead]);
}
