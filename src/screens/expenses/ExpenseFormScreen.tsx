import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { useState } from 'react';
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
  const [draft, setDraft] = useState<ExpenseClaim>();

  // The form reads the draft once, so it waits for any refresh in flight.
  if (!draft && query.data && !query.isFetching) {
    setDraft(query.data);
  }

  return draft ? (
    <ClaimForm draft={draft} />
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
