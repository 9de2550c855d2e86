import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../app/useIsOnline';
import { useIsScreenVisible } from '../app/useIsScreenVisible';

/** Calls `markRead` when the employee sees `unreadId`, and again on a reconnect. */
export function useReadMark(
  unreadId: string | undefined,
  markRead: (id: string) => void,
): void {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const sendMark = useEffectEvent(markRead);

  useEffect(() => {
    if (unreadId && isVisible) {
      sendMark(unreadId);
    }
  }, [unreadId, isVisible, isOnline]);
}
