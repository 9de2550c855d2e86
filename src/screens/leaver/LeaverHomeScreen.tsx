import { getLastAccessDate } from '@muster/domain/employees/employment';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ListCard } from '../../components/cards/ListCard';
import { StaleDataBanner } from '../../components/feedback/StaleDataBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { Text } from '../../components/text/Text';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import { useHome } from '../../hooks/home/useHome';
import { spacing } from '../../themes/metrics';

const LINKS = [
  { route: 'Payslips', icon: Wallet },
  { route: 'AttendanceHistory', icon: CalendarDays },
  { route: 'Expenses', icon: Receipt },
  { route: 'Advances', icon: HandCoins },
  { route: 'Tickets', icon: LifeBuoy },
] as const;

export function LeaverHomeScreen() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { company, left_on: leftOn } = useProfile();
  const { formatShortDate } = useFormat();
  const query = useHome();
  const refreshControl = useRefreshControl([query]);

  return (
    <ScrollScreen
      banner={<StaleDataBanner query={query} />}
      refreshControl={refreshControl}
    >
      {leftOn && (
        <Card style={styles.summary}>
          <Text role="heading" variant="section">
            {t('leaver.lastDay', { date: formatShortDate(leftOn) })}
          </Text>
          <Text color="muted">
            {t('leaver.accessUntil', {
              company: company.name,
              date: formatShortDate(getLastAccessDate(leftOn)),
            })}
          </Text>
        </Card>
      )}
      {LINKS.map(({ route, icon }) => (
        <ListCard
          key={route}
          icon={icon}
          title={t(`leaver.links.${route}.title`)}
          subtitle={t(`leaver.links.${route}.hint`)}
          isUnread={route === 'Tickets' && Boolean(query.data?.unread.tickets)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.sm },
});
