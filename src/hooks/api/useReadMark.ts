import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../app/useIsForeground';
import { useIsOnline } from '../app/useIsOnline';
import { useStoreSelector } from '../app/useStoreSelector';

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
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLocked = useStoreSelector(state => state.auth.isLocked);
  const isOnline = useIsOnline();
  const isVisible = isFocused && isForeground && !isLocked;

  useEffect(() => {
    if (isUnread && isVisible && isOnline) {
      markRead({ params: { id } });
    }
  }, [id, isUnread, isVisible, isOnline, dataUpdatedAt, markRead]);
}
