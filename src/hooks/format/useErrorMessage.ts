import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../i18n/translate-error';
import { getErrorCode } from '../../utils/error-code';

/** Returns a function that translates a thrown error or a `Violation`. */
export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback(
    error => translateErrorCode(i18n, getErrorCode(error)),
    [i18n],
  );
}
