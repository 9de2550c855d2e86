import type { PropsWithChildren } from 'react';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';
import { ApprovedOnly } from './ApprovedOnly';

/** `ApprovedOnly` for a request's button, which a leaver does not see at all. */
export function RequestersOnly({ children }: PropsWithChildren) {
  return useIsLeaver() ? null : <ApprovedOnly>{children}</ApprovedOnly>;
}
