import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorMessage } from '../../parts/ErrorMessage';
import { useEmployeeNames } from '../useEmployeeNames';

interface RecordAction {
  label: string;
  tone?: 'primary' | 'danger';
  /** `note` is undefined while the note field is blank. */
  runAction(note: string | undefined): Promise<unknown>;
}

export interface RecordRowProps {
  title: string;
  employeeId?: string;
  status?: string;
  details?: ReactNode;
  actions?: RecordAction[];
  /** Shows a text field with this label beside the actions. */
  noteLabel?: string;
}

export function RecordRow({
  title,
  employeeId,
  status,
  details,
  actions = [],
  noteLabel,
}: RecordRowProps) {
  const employeeNames = useEmployeeNames();
  const [note, setNote] = useState('');
  const mutation = useMutation({
    async mutationFn(action: RecordAction) {
      await action.runAction(note.trim() || undefined);
      setNote('');
    },
  });

  return (
    <article className="record">
      <div className="row">
        <div>
          <strong>{title}</strong>
          {employeeId && <p className="muted">{employeeNames[employeeId]}</p>}
        </div>
        {status && (
          <span className="badge" data-status={status}>
            {status.replaceAll('_', ' ')}
          </span>
        )}
      </div>
      {details && <div className="multiline">{details}</div>}
      {actions.length > 0 && (
        <div className="actions">
          {noteLabel && (
            <input
              aria-label={noteLabel}
              placeholder={noteLabel}
              value={note}
              onChange={event => setNote(event.target.value)}
            />
          )}
          {actions.map(action => (
            <button
              key={action.label}
              className={action.tone}
              disabled={mutation.isPending}
              onClick={() => mutation.mutate(action)}
            >
              {action.label}
            </button>
          ))}
        </div>
      )}
      <ErrorMessage error={mutation.error} />
    </article>
  );
}
