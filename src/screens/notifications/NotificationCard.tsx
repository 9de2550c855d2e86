import type { Notification } from '@muster/domain/notifications/schemas';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { useFormat } from '../../hooks/format/useFormat';
import { useRecordLabel } from '../../hooks/notifications/useRecordLabel';
import type { Tone } from '../../themes/colors';

const ICONS_BY_ENTITY: Record<Notification['entity'], LucideIcon> = {
  advance: HandCoins,
  employee: User,
  expense_claim: Receipt,
  leave_request: TreePalm,
  leave_type: TreePalm,
  payslip: Wallet,
  plan_change: CalendarDays,
  regularization: CalendarClock,
  session: Smartphone,
  task: ListChecks,
  ticket: LifeBuoy,
  timesheet: Wallet,
};

const TONES_BY_EVENT: Record<Notification['event'], Tone> = {
  approved: 'good',
  assigned: 'neutral',
  cancellation_rejected: 'bad',
  cancelled: 'neutral',
  closed: 'muted',
  commented: 'neutral',
  disbursed: 'good',
  published: 'good',
  recounted: 'neutral',
  reimbursed: 'good',
  rejected: 'bad',
  reopened: 'waiting',
  repaid: 'good',
  replied: 'neutral',
  resolved: 'good',
  retracted: 'waiting',
  revised: 'neutral',
  shortened: 'neutral',
  signed_in: 'waiting',
};

interface NotificationCardProps {
  notification: Notification;
  isUnread: boolean;
  onPress(): void;
}

export function NotificationCard({
  notification,
  ...cardProps
}: NotificationCardProps) {
  const { entity, event, created_at } = notification;
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormat();
  const recordLabel = useRecordLabel(notification);
  return (
    <ListCard
      {...cardProps}
      icon={ICONS_BY_ENTITY[entity]}
      iconColor={TONES_BY_EVENT[event]}
      title={t(`titles.${entity}`, { context: event })}
      subtitle={recordLabel}
      caption={formatRelativeTime(created_at)}
    />
  );
}
