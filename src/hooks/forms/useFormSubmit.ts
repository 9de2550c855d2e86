import { useEffect } from 'react';
import {
  get,
  useFormState,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/http/api-error';
import { useErrorMessage } from '../format/useErrorMessage';
import { useHiddenFailureToast } from './useSaveToast';
import { FORM_ISSUE_KEY, type ZodForm } from './useZodForm';

interface FormSubmission {
  submitForm(): void;
  isSubmitting: boolean;
  /** Why `onSubmit` rejected, or a validation issue that has no field. */
  errorMessage: string | undefined;
}

function listRefusedFields(error: unknown): string[] {
  return error instanceof ApiError ? Object.keys(error.fields ?? {}) : [];
}

/** Validates `form`, calls `onSubmit`, and keeps the input when that rejects. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { t, i18n } = useTranslation();
  const showHiddenFailure = useHiddenFailureToast();
  const getErrorMessage = useErrorMessage();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { clearErrors, watch } = form;

  // A refusal describes the values that were sent, in the language of that time.
  useEffect(() => {
    clearErrors('root');
    return watch((_values, { type }) => {
      if (type === 'change') {
        clearErrors('root');
      }
    }).unsubscribe;
  }, [clearErrors, watch, i18n.language]);

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      showHiddenFailure(error);
      for (const name of listRefusedFields(error)) {
        form.setError(name as FieldPath<Input>, {
          message: t('validation.invalid'),
        });
      }
    }
  }

  function submitForm() {
    // The keyboard's return key stays active while the button is busy.
    if (!isSubmitting) {
      void form.handleSubmit(submitValues)();
    }
  }

  return {
    submitForm,
    isSubmitting,
    errorMessage: (errors.root ?? get(errors, FORM_ISSUE_KEY))?.message,
  };
}
