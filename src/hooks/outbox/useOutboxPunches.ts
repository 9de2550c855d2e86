import { useSyncExternalStore } from 'react';
import type { OutboxPunch } from '../../services/outbox/outbox-format';
import { useServices } from '../app/useServices';

export function useOutboxPunches(): OutboxPunch[] {
  const { outbox } = useServices();
  return useSyncExternalStore(outbox.subscribe, outbox.getPunches);
}
