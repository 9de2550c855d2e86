import { pickChangedValues } from '@muster/domain/api/changed-values';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Draft } from '../../services/drafts/draft-format';
import { useServices } from '../app/useServices';
import { useZodForm } from '../forms/useZodForm';

/**
 * A form that stores each edit as a draft, starting from `blankDraft`. The other
 * fields follow `savedValues`, which the caller memoizes.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input>,
  blankDraft: Draft,
) {
  const { drafts } = useServices();
  const [getDraft] = useState(
    () => () => drafts.findDraft(blankDraft.kind, blankDraft.id) ?? blankDraft,
  );
  const [isRestored] = useState(() => getDraft() !== blankDraft);
  const form = useZodForm(schema, {
    ...savedValues,
    ...getDraft().edits,
  } as DefaultValues<Input>);

  // `reset` would also end a submit in progress, and clear its error.
  useEffect(() => {
    const values = { ...savedValues, ...getDraft().edits };
    const changes = pickChangedValues(form.getValues(), values);
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldPath<Input>, value);
    }
    form.resetDefaultValues(savedValues);
  }, [form, savedValues, getDraft]);

  useEffect(
    () =>
      form.watch((_values, { type, name }) => {
        if (type === 'change' && name) {
          const edits = { ...getDraft().edits, [name]: form.getValues(name) };
          drafts.saveDraft({ ...getDraft(), edits } as Draft);
        }
      }).unsubscribe,
    [form, drafts, getDraft],
  );

  return {
    form,
    isRestored,
    /** Returns false when the draft cannot be stored durably. */
    saveDraft: () => drafts.saveDraft(getDraft()),
  };
}
