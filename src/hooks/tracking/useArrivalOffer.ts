import { useState } from 'react';
import { z } from 'zod';
import { createEmployeeValue } from '../../services/storage/employee-value';
import { useServices } from '../app/useServices';
import { useIsApproved } from '../auth/useIsApproved';
import { useProfile } from '../auth/useProfile';
import { useArrivalReminderState } from './useArrivalReminderState';

/** Field staff are asked for the same permission by the tracking warning. */
export function useArrivalOffer() {
  const services = useServices();
  const { is_field: isField } = useProfile();
  const isApproved = useIsApproved();
  const reminderState = useArrivalReminderState();
  const [storedAnswer] = useState(() =>
    createEmployeeValue(services, 'answered-arrival-offers', z.boolean()),
  );
  const [isAnswered, setIsAnswered] = useState(storedAnswer.read);

  return {
    isVisible:
      !isAnswered &&
      !isField &&
      isApproved &&
      reminderState === 'no_background',
    markAnswered(): void {
      storedAnswer.write(true);
      setIsAnswered(true);
    },
  };
}
