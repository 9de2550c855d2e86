import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../feedback/useToast';
import { useErrorMessage } from '../format/useErrorMessage';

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

/** Reports a failed save whose screen has been closed or covered meanwhile. */
export function useHiddenFailureToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return function showHiddenFailure(error: unknown): void {
    if (!navigation.isFocused()) {
      showToast(t('form.notSaved', { reason: getErrorMessage(error) }), 'bad');
    }
  };
}
