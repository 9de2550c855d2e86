import { useMutation } from '@tanstack/react-query';
import { Card } from '../../parts/Card';
import { ErrorMessage } from '../../parts/ErrorMessage';

interface DeskField {
  label: string;
  type?: 'text' | 'textarea' | 'number' | 'date' | 'month' | 'time';
  /** Makes the field a drop-down list; maps each value to its label. */
  options?: Record<string, string>;
  /** Allows any number of `options`; `splitChoices` reads the value. */
  isMultiple?: boolean;
  defaultValue?: string | number;
  isOptional?: boolean;
}

interface DeskFormProps<Name extends string> {
  title: string;
  fields: Record<Name, DeskField>;
  submitLabel: string;
  onSubmit(values: Record<Name, string>): Promise<unknown>;
}

export function splitChoices(value: string): string[] {
  return value.split(',').filter(Boolean);
}

function FieldInput({ name, field }: { name: string; field: DeskField }) {
  const {
    type,
    options,
    defaultValue,
    isMultiple,
    isOptional = isMultiple,
  } = field;
  const inputProps = { name, defaultValue, required: !isOptional };
  if (options) {
    // React applies the defaultValue of a select only when it mounts.
    return (
      <select key={defaultValue} multiple={isMultiple} {...inputProps}>
        {Object.entries(options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    );
  }
  return type === 'textarea' ? (
    <textarea rows={3} {...inputProps} />
  ) : (
    <input type={type} step="any" {...inputProps} />
  );
}

export function DeskForm<Name extends string>({
  title,
  fields,
  submitLabel,
  onSubmit,
}: DeskFormProps<Name>) {
  const mutation = useMutation({ mutationFn: onSubmit });

  function submitForm(form: HTMLFormElement) {
    const formData = new FormData(form);
    const values = Object.fromEntries(
      Object.keys(fields).map(name => [name, formData.getAll(name).join()]),
    ) as Record<Name, string>;
    mutation.mutate(values, { onSuccess: () => form.reset() });
  }

  return (
    <Card title={title}>
      <form
        className="desk-form"
        onChange={mutation.reset}
        onSubmit={event => {
          event.preventDefault();
          submitForm(event.currentTarget);
        }}
      >
        {Object.entries<DeskField>(fields).map(([name, field]) => (
          <label key={name}>
            <span className="muted">{field.label}</span>
            <FieldInput name={name} field={field} />
          </label>
        ))}
        <div className="actions">
          <button className="primary" disabled={mutation.isPending}>
            {submitLabel}
          </button>
          {mutation.isSuccess && (
            <span role="status" className="muted">
              Saved
            </span>
          )}
        </div>
      </form>
      <ErrorMessage error={mutation.error} />
    </Card>
  );
}
