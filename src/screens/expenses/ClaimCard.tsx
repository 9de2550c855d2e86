import { findPartialAmount } from '@muster/domain/expenses/approval';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { formatMoney } from '@muster/domain/money/format';
import Bed from 'lucide-react-native/icons/bed';
import Car from 'lucide-react-native/icons/car';
import Fuel from 'lucide-react-native/icons/fuel';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { Text } from '../../components/text/Text';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { useFormat } from '../../hooks/format/useFormat';
import { CLAIM_TONES } from './claim-tones';

const ICONS_BY_CATEGORY = new Map([
  ['travel', Car],
  ['meals', Utensils],
  ['lodging', Bed],
  ['fuel', Fuel],
  ['supplies', Package],
]);

interface ClaimCardProps {
  claim: ExpenseClaim;
  onPress(): void;
}

export function ClaimCard({ claim, onPress }: ClaimCardProps) {
  const { t } = useTranslation('expenses');
  const { formatShortDate } = useFormat();
  const getCategoryLabel = useCategoryLabel('expenses');
  const { category, description, status } = claim;

  return (
    <ListCard
      icon={ICONS_BY_CATEGORY.get(category) ?? ReceiptText}
      iconColor="muted"
      title={getCategoryLabel(category)}
      subtitle={[formatShortDate(claim.date), description]
        .filter(Boolean)
        .join(' · ')}
      value={formatMoney(claim.approved_amount ?? claim.amount, claim.currency)}
      badge={{ label: t(`status.${status}`), tone: CLAIM_TONES[status] }}
      onPress={onPress}
    >
      {findPartialAmount(claim) && (
        <Text variant="caption" color="waiting">
          {t('partial.summary', {
            claimed: formatMoney(claim.amount, claim.currency),
          })}
        </Text>
      )}
    </ListCard>
  );
}
