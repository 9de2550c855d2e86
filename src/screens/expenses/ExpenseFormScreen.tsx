import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useExpenseClaim } from '../../hooks/expenses/useExpenseClaims';
import type { ScreenProps } from '../../types/navigation';
import { ClaimForm } from './ClaimForm';

interface DraftLoaderProps {
  id: string;
}

function DraftLoader({ id }: DraftLoaderProps) {
  const { t } = useTranslation('expenses');
  const query = useExpenseClaim(id);
  return query.data ? (
    <ClaimForm draft={query.data} />
  ) : (
    <ScrollScreen title={t('form.draftTitle')}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>) {
  const draftId = route.params?.draftId;
  return draftId ? <DraftLoader id={draftId} /> : <ClaimForm />;
}
