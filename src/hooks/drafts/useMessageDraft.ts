import { useSyncExternalStore } from 'react';
import { useServices } from '../app/useServices';

/** The unsent comment on a task, or reply to a ticket, with its client id. */
export function useMessageDraft(threadId: string) {
  const { drafts } = useServices();
  return useSyncExternalStore(
    drafts.subscribe,
    () => drafts.findDraft('message', threadId)?.edits,
  );
}
