import { useTranslation } from 'react-i18next';
import { deleteDraft } from '../../services/expenses/claim-requests';
import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';

export function useDiscardDraft(id: string) {
  const { t } = useTranslation('expenses');
  const { http } = useServices();
  const showToast = useToast();
  return useOnlineMutation(() => deleteDraft(http, id), {
    changes: ['expense_claim'],
    onSuccess: () => showToast(t('discard.done')),
  });
}
