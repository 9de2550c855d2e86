import { hasValues } from '@muster/domain/api/changed-values';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { v5 as deriveUuid } from 'uuid';
import type { BaseServices } from '../types';
import { sendCreate } from './send-create';

const ENDPOINTS = {
  task: taskEndpoints.createComment,
  ticket: ticketEndpoints.createMessage,
};

export interface Thread {
  thread: keyof typeof ENDPOINTS;
  /** The task's or the ticket's. */
  id: string;
}

/** A `body` that was edited after a lost reply follows as the next message. */
export async function sendMessage(
  services: BaseServices,
  { thread, id }: Thread,
  body: string,
  clientId: string,
): Promise<true> {
  await sendCreate(
    services,
    ENDPOINTS[thread],
    { params: { id }, body: { id: clientId, body } },
    hasValues,
    () =>
      sendMessage(services, { thread, id }, body, deriveUuid('next', clientId)),
  );
  return true;
}
