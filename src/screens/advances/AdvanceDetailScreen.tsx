import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { HeadlineAmount } from '../../components/text/HeadlineAmount';
import { Text } from '../../components/text/Text';
import { useAdvance } from '../../hooks/advances/useAdvances';
import type { ScreenProps } from '../../types/navigation';
import { ADVANCE_TONES } from './advance-tones';
import { AdvanceTimeline } from './AdvanceTimeline';
import { InstalmentsCard } from './InstalmentsCard';
import { RepaymentCard } from './RepaymentCard';

export function AdvanceDetailScreen({ route }: ScreenProps<'AdvanceDetail'>) {
  const { t } = useTranslation('advances');
  const query = useAdvance(route.params.id);

  return (
    <DetailScreen title={t('advance')} query={query}>
      {advance => (
        <>
          <Card>
            <HeadlineAmount
              label={t('amount')}
              amount={advance.amount}
              currency={advance.currency}
            />
            <Text>{advance.reason}</Text>
            <View style={styles.status}>
              <StatusBadge
                label={t(`status.${advance.status}`)}
                tone={ADVANCE_TONES[advance.status]}
              />
            </View>
          </Card>
          <ReviewerNote record={advance} />
          {advance.disbursed_on && (
            <>
              <SectionHeader title={t('instalments.title')} />
              <RepaymentCard advance={advance} />
            </>
          )}
          <SectionHeader title={t('progress')} />
          <Card>
            <AdvanceTimeline advance={advance} />
          </Card>
          {!advance.disbursed_on && advance.status !== 'rejected' && (
            <>
              <SectionHeader title={t('instalments.title')} />
              <InstalmentsCard
                instalments={advance.instalments}
                currency={advance.currency}
              />
            </>
          )}
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row' },
});
