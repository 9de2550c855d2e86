import {
  newMessageSchema,
  type NewMessage,
} from '@muster/domain/messages/schemas';
import { useTranslation } from 'react-i18next';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useZodForm } from '../../hooks/forms/useZodForm';
import { Notice } from '../feedback/Notice';
import { ReplyComposer } from './ReplyComposer';

interface MessageComposerProps {
  label: string;
  onSubmit(message: NewMessage): Promise<unknown>;
}

/** Composes a ticket message or a task comment, once the employee is approved. */
export function MessageComposer({ label, onSubmit }: MessageComposerProps) {
  const { t } = useTranslation();
  const isApproved = useIsApproved();
  const form = useZodForm(newMessageSchema, { body: '' });
  return isApproved ? (
    <ReplyComposer form={form} name="body" label={label} onSubmit={onSubmit} />
  ) : (
    <Notice message={t('errors.not_approved')} />
  );
}
