import { useTranslation } from 'react-i18next';
import { useToast } from '../feedback/useToast';

interface CreateOutcome {
  /** The server answered the form's client id with values of an earlier attempt. */
  isEarlierAttempt: boolean;
  successMessage: string;
}

/** Reports a create's success, or that edits after a lost response were not saved. */
export function useCreateToast() {
  const { t } = useTranslation();
  const showToast = useToast();

  return function showCreateToast(outcome: CreateOutcome): void {
    if (outcome.isEarlierAttempt) {
      showToast(t('form.editsNotSaved'), 'bad');
    } else {
      showToast(outcome.successMessage);
    }
  };
}
