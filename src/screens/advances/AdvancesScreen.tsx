import { findNextInstalment } from '@muster/domain/advances/repayment';
import type { Advance } from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ListCard } from '../../components/cards/ListCard';
import { RequestersOnly } from '../../components/feedback/RequestersOnly';
import { ListScreen } from '../../components/layout/ListScreen';
import { Text } from '../../components/text/Text';
import { useAdvances } from '../../hooks/advances/useAdvances';
import { useFormat } from '../../hooks/format/useFormat';
import type { ScreenProps } from '../../types/navigation';
import { ADVANCE_TONES } from './advance-tones';

export function AdvancesScreen({ navigation }: ScreenProps<'Advances'>) {
  const { t } = useTranslation('advances');
  const { formatInstantDate, formatMonth } = useFormat();
  const query = useAdvances();

  function renderAdvance(advance: Advance) {
    const { id, amount, currency, reason, status, created_at } = advance;
    const nextInstalment = findNextInstalment(advance);
    return (
      <ListCard
        title={formatMoney(amount, currency)}
        subtitle={`${formatInstantDate(created_at)} · ${reason}`}
        badge={{ label: t(`status.${status}`), tone: ADVANCE_TONES[status] }}
        onPress={() => navigation.navigate('AdvanceDetail', { id })}
      >
        {nextInstalment && (
          <Text variant="caption">
            {t('owedSummary', {
              amount: formatMoney(advance.outstanding, currency),
              month: formatMonth(nextInstalment.month),
            })}
          </Text>
        )}
      </ListCard>
    );
  }

  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItemKey={advance => advance.id}
      renderItem={renderAdvance}
      empty={{
        icon: HandCoins,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      footer={
        <RequestersOnly>
          <Button
            icon={Plus}
            label={t('request')}
            onPress={() => navigation.navigate('AdvanceForm')}
          />
        </RequestersOnly>
      }
    />
  );
}
