import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RequestersOnly } from '../../components/feedback/RequestersOnly';
import { ListScreen } from '../../components/layout/ListScreen';
import { useUnsentDrafts } from '../../hooks/drafts/useUnsentDrafts';
import { useExpenseClaims } from '../../hooks/expenses/useExpenseClaims';
import type { ScreenProps } from '../../types/navigation';
import { ClaimCard } from './ClaimCard';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation('expenses');
  const hasUnsentClaim = useUnsentDrafts().some(
    draft => draft.kind === 'claim' && draft.isNew,
  );
  const query = useExpenseClaims();

  function openClaim({ id, status }: ExpenseClaim) {
    if (status === 'draft') {
      navigation.navigate('ExpenseForm', { draftId: id });
    } else {
      navigation.navigate('ExpenseDetail', { id });
    }
  }

  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItemKey={claim => claim.id}
      renderItem={claim => (
        <ClaimCard claim={claim} onPress={() => openClaim(claim)} />
      )}
      empty={{
        icon: ReceiptText,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      footer={
        <RequestersOnly>
          <Button
            icon={hasUnsentClaim ? undefined : Plus}
            label={t(hasUnsentClaim ? 'unsent.continue' : 'newClaim')}
            onPress={() => navigation.navigate('ExpenseForm')}
          />
        </RequestersOnly>
      }
    />
  );
}
