import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StoredFile } from '../../device/files';
import { useDevice } from '../app/useDevice';
import { useWithoutLocking } from '../auth/useWithoutLocking';
import { useToast } from '../feedback/useToast';

/** Opens the system's save dialog for a downloaded payslip. */
export function useSavePayslip() {
  const { t } = useTranslation('pay');
  const { files } = useDevice();
  const runWithoutLocking = useWithoutLocking();
  const showToast = useToast();

  return useMutation({
    mutationFn: (file: StoredFile) =>
      runWithoutLocking(() => files.exportFile(file)),
    onSuccess(isSaved) {
      if (isSaved) {
        showToast(t('pdf.saved'));
      }
    },
    onError: () => showToast(t('pdf.saveFailed'), 'bad'),
  });
}
