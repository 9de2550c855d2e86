import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useExpenseClaim } from '../../hooks/expenses/useExpenseClaims';
import type { ScreenProps } from '../../types/navigation';
import { ClaimDetails } from './ClaimDetails';

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation('expenses');
  const query = useExpenseClaim(route.params.id);

  return (
    <DetailScreen title={t('detail.title')} query={query}>
      {claim => <ClaimDetails claim={claim} />}
    </DetailScreen>
  );
}
