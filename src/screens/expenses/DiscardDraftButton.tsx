import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';

interface DiscardDraftButtonProps {
  id: string;
  isDisabled: boolean;
  onDiscarded(): void;
}

export function DiscardDraftButton({
  id,
  isDisabled,
  onDiscarded,
}: DiscardDraftButtonProps) {
  const { t } = useTranslation('expenses');
  const getErrorMessage = useErrorMessage();
  const mutation = useApiMutation(
    expenseEndpoints.discardDraft,
    t('discard.done'),
  );
  const [isAsking, setIsAsking] = useState(false);

  function openDialog() {
    mutation.reset();
    setIsAsking(true);
  }

  function handleDiscarded() {
    setIsAsking(false);
    onDiscarded();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('discard.action')}
        isDisabled={isDisabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isAsking}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        isBusy={mutation.isPending}
        errorMessage={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() =>
          mutation.mutate({ params: { id } }, { onSuccess: handleDiscarded })
        }
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
