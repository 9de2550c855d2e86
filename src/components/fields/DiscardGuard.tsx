import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

interface DiscardGuardProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
}

/**
 * Asks before the screen closes with unsaved input. Navigation that starts
 * during a submit is deferred, and proceeds without asking if that succeeds.
 */
export function DiscardGuard<Input extends FieldValues, Output>({
  control,
}: DiscardGuardProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const hasUnsavedInput = isDirty && !isSubmitSuccessful;

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  const resumeNavigation = useCallback(() => {
    if (pendingAction) {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    }
  }, [navigation, pendingAction]);

  useEffect(() => {
    if (!hasUnsavedInput) {
      resumeNavigation();
    }
  }, [hasUnsavedInput, resumeNavigation]);

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null && hasUnsavedInput && !isSubmitting}
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      isDestructive
      onConfirm={resumeNavigation}
      onCancel={() => setPendingAction(null)}
    />
  );
}
