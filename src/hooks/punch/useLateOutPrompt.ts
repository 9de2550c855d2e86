import { getLateOutPrompt } from '@muster/domain/attendance/current-shift';
import { useState } from 'react';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from '../home/useCurrentAttendance';

/** Decided on mount, so that the prompt never interrupts a punch in progress. */
export function useLateOutPrompt({ isAnswered }: { isAnswered: boolean }) {
  const inputs = useCurrentAttendance();
  const nowMs = useNow();
  const [prompt, setPrompt] = useState(() =>
    isAnswered ? null : getLateOutPrompt(inputs, nowMs),
  );
  return { prompt, dismissPrompt: () => setPrompt(null) };
}
