import { useIsApproved } from './useIsApproved';
import { useIsLeaver } from './useIsLeaver';

/** Whether the server takes this employee's requests. Tickets need approval alone. */
export function useCanRequest(): boolean {
  const isLeaver = useIsLeaver();
  return useIsApproved() && !isLeaver;
}
