import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { useApiMutation } from '../../hooks/api/useApiMutation';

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
  const { t } = useTranslation('expenses', { keyPrefix: 'discard' });
  const removal = useApiMutation(expenseEndpoints.discardDraft, t('done'));

  return (
    <ConfirmedAction
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={() =>
        removal.mutateAsync({ params: { id } }).then(onDiscarded)
      }
    >
      {open => (
        <IconButton
          icon={Trash}
          label={t('action')}
          isDisabled={isDisabled}
          onPress={open}
        />
      )}
    </ConfirmedAction>
  );
}
