import { newMessageSchema } from '@muster/domain/messages/schemas';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { useCreate } from '../api/useCreate';
import { useFormSubmit } from './useFormSubmit';
import { useZodForm } from './useZodForm';

const ENDPOINTS = {
  task: taskEndpoints.createComment,
  ticket: ticketEndpoints.createMessage,
};

export interface Thread {
  kind: keyof typeof ENDPOINTS;
  id: string;
}

/** The text stays in the form unless the server has stored it. */
export function useMessageForm({ kind, id }: Thread, onSent: () => void) {
  const form = useZodForm(newMessageSchema, { body: '' });
  const { createRecord } = useCreate(ENDPOINTS[kind]);
  const submission = useFormSubmit(form, async body => {
    const { isEarlierAttempt } = await createRecord({ params: { id }, body });
    if (!isEarlierAttempt) {
      form.resetField('body');
    }
    onSent();
  });
  return { control: form.control, ...submission };
}
