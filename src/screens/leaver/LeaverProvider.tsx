import { hasLeft } from '@muster/domain/employees/employment';
import type { PropsWithChildren } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { useCurrentWorkDate } from '../../hooks/attendance/useCurrentWorkDate';
import { IsLeaverContext } from '../../hooks/auth/useIsLeaver';
import { useProfile } from '../../hooks/auth/useProfile';

/** The last night shift ends after midnight, and its "out" needs the punch button. */
export function LeaverProvider({ children }: PropsWithChildren) {
  const { left_on: leftOn } = useProfile();
  const today = useToday();
  const { workDate } = useCurrentWorkDate();
  return (
    <IsLeaverContext
      value={hasLeft(leftOn, today) && hasLeft(leftOn, workDate)}
    >
      {children}
    </IsLeaverContext>
  );
}
