import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useCloseScreen } from '../../hooks/forms/useCloseScreen';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import type { ZodForm } from '../../hooks/forms/useZodForm';
import type { ScreenRoute } from '../../types/navigation';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { ConfirmDialog, type Confirmation } from '../feedback/ConfirmDialog';
import { FormError } from '../feedback/FormError';
import { DiscardGuard } from '../fields/DiscardGuard';
import type { ScreenHeaderOptions } from './Screen';
import { ScrollScreen } from './ScrollScreen';

interface FormScreenProps<
  Input extends FieldValues,
  Output,
> extends ScreenHeaderOptions {
  form: ZodForm<Input, Output>;
  /**
   * Saves. The screen then closes, or gives way to the returned route. A
   * rejection is shown above the button.
   */
  onSubmit(values: Output): Promise<ScreenRoute | void>;
  submitLabel?: string;
  /** Only for a reason that the form already displays. */
  isSubmitDisabled?: boolean;
  /** Disables the button, and says why above it. */
  blockingError?: string;
  /** A question that must be confirmed before a valid form is submitted. */
  confirmation?: Confirmation;
  /** A `TextButton` below the submit button. */
  renderSecondaryAction?(submitForm: () => void): ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isSubmitDisabled = false,
  blockingError,
  confirmation,
  renderSecondaryAction,
  children,
  ...headerOptions
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => closeScreen(await onSubmit(values)),
  );
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  // An invalid field can be scrolled out of view when the button is pressed.
  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  const isBlocked = blockingError !== undefined;

  const [isConfirming, setIsConfirming] = useState(false);

  function handleSubmitPress(): void {
    if (confirmation) {
      // Submitting an invalid form only shows its errors.
      void form
        .trigger()
        .then(isValid => (isValid ? setIsConfirming(true) : submitForm()));
    } else {
      submitForm();
    }
  }

  return (
    <ScrollScreen
      {...headerOptions}
      banner={!isOnline && <Banner message={t('form.offline')} />}
      footer={
        <>
          {(hasErrors || isBlocked) && (
            <FormError
              message={blockingError ?? errorMessage ?? t('form.checkFields')}
              align="center"
            />
          )}
          <Button
            label={submitLabel ?? t('actions.submit')}
            isBusy={isSubmitting}
            isDisabled={isSubmitDisabled || isBlocked || !isOnline}
            onPress={handleSubmitPress}
          />
          {confirmation && (
            <ConfirmDialog
              {...confirmation}
              isVisible={isConfirming}
              onConfirm={() => {
                setIsConfirming(false);
                submitForm();
              }}
              onCancel={() => setIsConfirming(false)}
            />
          )}
          {renderSecondaryAction?.(submitForm)}
          <DiscardGuard control={control} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
