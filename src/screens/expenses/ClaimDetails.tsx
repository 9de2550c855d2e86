import { findPartialAmount } from '@muster/domain/expenses/approval';
import type {
  ClaimStatus,
  ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import {
  CLAIM_TIMESTAMP_FIELDS,
  listTimelineStatuses,
} from '@muster/domain/expenses/status';
import { subtractAmounts } from '@muster/domain/money/arithmetic';
import { formatMoney } from '@muster/domain/money/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Timeline, type TimelineStep } from '../../components/cards/Timeline';
import { Notice } from '../../components/feedback/Notice';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Thumbnail } from '../../components/media/Thumbnail';
import { HeadlineAmount } from '../../components/text/HeadlineAmount';
import { Text } from '../../components/text/Text';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { CLAIM_TONES } from './claim-tones';

interface ClaimDetailsProps {
  claim: ExpenseClaim;
}

export function ClaimDetails({ claim }: ClaimDetailsProps) {
  const { t } = useTranslation('expenses');
  const { formatDate, formatDateTime } = useFormat();
  const getCategoryLabel = useCategoryLabel('expenses');
  const { amount, currency } = claim;
  const partialAmount = findPartialAmount(claim);

  function toTimelineStep(status: ClaimStatus): TimelineStep {
    const title = t(`status.${status}`);
    const reachedAt = claim[CLAIM_TIMESTAMP_FIELDS[status]];
    const tone = status === 'rejected' ? 'bad' : 'good';
    return reachedAt
      ? { title, tone, caption: formatDateTime(reachedAt) }
      : { title, caption: t('detail.notYet') };
  }

  return (
    <>
      <Card>
        <HeadlineAmount
          label={`${getCategoryLabel(claim.category)} · ${formatDate(claim.date)}`}
          amount={partialAmount ?? amount}
          currency={currency}
        />
        {claim.description ? <Text>{claim.description}</Text> : null}
        <StatusBadge
          label={t(`status.${claim.status}`)}
          tone={CLAIM_TONES[claim.status]}
        />
      </Card>
      {partialAmount !== undefined && (
        <Notice
          tone="waiting"
          title={t('partial.title')}
          message={t('partial.message', {
            claimed: formatMoney(amount, currency),
            difference: formatMoney(
              subtractAmounts(amount, partialAmount, currency),
              currency,
            ),
          })}
        />
      )}
      <ReviewerNote record={claim} />
      <SectionHeader title={t('receipts.title')} />
      <View style={styles.receipts}>
        {claim.receipts.map(({ id, path, mime }, index) => (
          <Thumbnail
            key={id}
            path={path}
            mime={mime}
            label={t('receipts.numbered', { number: index + 1 })}
            size={scaleSize(96)}
          />
        ))}
      </View>
      <SectionHeader title={t('detail.progress')} />
      <Card>
        <Timeline steps={listTimelineStatuses(claim).map(toTimelineStep)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  receipts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
