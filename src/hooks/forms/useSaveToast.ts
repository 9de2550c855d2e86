import { useTranslation } from 'react-i18next';
import { useToast } from '../feedback/useToast';

/** Reports a save's success, or that the server holds an earlier attempt instead. */
export function useSaveToast() {
  const { t } = useTranslation();
  const showToast = useToast();

  return function showSaveToast(isEarlierAttempt: boolean, message?: string) {
    if (isEarlierAttempt) {
      showToast(t('form.editsNotSaved'), 'bad');
    } else if (message) {
      showToast(message);
    }
  };
}
