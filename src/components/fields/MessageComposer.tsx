import {
  newMessageSchema,
  type NewMessage,
} from '@muster/domain/messages/schemas';
import { useZodForm } from '../../hooks/forms/useZodForm';
import { ApprovedOnly } from '../feedback/ApprovedOnly';
import { ReplyComposer } from './ReplyComposer';

interface MessageComposerProps {
  label: string;
  onSubmit(message: NewMessage): Promise<unknown>;
}

/** Composes a ticket message or a task comment, once the employee is approved. */
export function MessageComposer({ label, onSubmit }: MessageComposerProps) {
  const form = useZodForm(newMessageSchema, { body: '' });
  return (
    <ApprovedOnly>
      <ReplyComposer
        form={form}
        name="body"
        label={label}
        onSubmit={onSubmit}
      />
    </ApprovedOnly>
  );
}
