import { toNestErrors } from '@hookform/resolvers';
import type { i18n as I18n } from 'i18next';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isSafeIntegerIssue, translateIssue } from '../../i18n/translate-issue';

/**
 * Error key of an issue without a path. It cannot be `root`, which
 * react-hook-form clears before it decides whether to submit.
 */
export const FORM_ISSUE_KEY = 'formIssue';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
>;

// `zodResolver` drops `issue.params`, which holds the code to translate.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  i18n: I18n,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errorsByPath: Record<string, FieldError> = {};
    const { issues } = result.error;
    // A field shows its first issue, and its own limit says more than the type's.
    const orderedIssues = [
      ...issues.filter(issue => !isSafeIntegerIssue(issue)),
      ...issues.filter(isSafeIntegerIssue),
    ];
    for (const issue of orderedIssues) {
      errorsByPath[issue.path.join('.') || FORM_ISSUE_KEY] ??= {
        type: issue.code,
        message: translateIssue(i18n, issue),
      };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** Validates again only the fields that show an error. */
export function revalidateFields<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
): void {
  const names = Object.keys(form.getValues()) as FieldPath<Input>[];
  const invalidNames = names.filter(name => form.getFieldState(name).invalid);
  if (invalidNames.length > 0) {
    void form.trigger(invalidNames);
  }
}

/** A form that `schema` validates on submit, and on every change after that. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  const { i18n } = useTranslation();
  const form = useForm({
    defaultValues,
    resolver: createResolver(schema, i18n),
  });
  // An error holds its message in the language of its time.
  useEffect(() => revalidateFields(form), [form, i18n.language]);
  return form;
}
