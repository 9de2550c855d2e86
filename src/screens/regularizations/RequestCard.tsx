import type { RegularizationRequest } from '@muster/domain/regularizations/requests';
import type { Regularization } from '@muster/domain/regularizations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { ChangeRow } from './ChangeRow';
import { STATUS_TONES } from './status-tones';
import { WithdrawRequestButton } from './WithdrawRequestButton';

interface RequestCardProps {
  title: string;
  subtitle?: string;
  request: RegularizationRequest;
  canWithdraw?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

/** One request, with a row for each punch that it changes. */
export function RequestCard({
  title,
  subtitle,
  request,
  canWithdraw = false,
  onPress,
  children,
}: RequestCardProps) {
  const { t } = useTranslation(['regularizations', 'attendance']);
  const { formatTimeOn } = useDayFormat();
  const [{ id, status }] = request;

  function getCaption({
    replaced_punch,
    proposed_time,
    punch_type,
  }: Regularization) {
    if (!replaced_punch || !proposed_time) {
      return t(proposed_time ? 'changes.added' : 'changes.removed');
    }
    return replaced_punch.type === punch_type
      ? t('changes.changed')
      : t(`changes.retyped.${punch_type}`);
  }

  function renderItem(item: Regularization) {
    const { date, replaced_punch: replaced, proposed_time } = item;
    return (
      <ChangeRow
        key={item.id}
        label={t(`attendance:punch.types.${item.punch_type}`)}
        caption={getCaption(item)}
        before={replaced ? formatTimeOn(date, replaced.taken_at) : undefined}
        after={proposed_time ? formatTimeOn(date, proposed_time) : undefined}
      />
    );
  }

  return (
    <ListCard
      title={title}
      subtitle={subtitle}
      badge={{ label: t(`statuses.${status}`), tone: STATUS_TONES[status] }}
      onPress={onPress}
    >
      {request.map(renderItem)}
      {children}
      {canWithdraw && status === 'pending' && <WithdrawRequestButton id={id} />}
    </ListCard>
  );
}
