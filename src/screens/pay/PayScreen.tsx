import type { CheckedPayslip } from '@muster/domain/payslips/schemas';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tile } from '../../components/cards/Tile';
import { Columns } from '../../components/layout/Columns';
import { ListScreen } from '../../components/layout/ListScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { usePayslips } from '../../hooks/pay/usePayslips';
import { useYearToDate } from '../../hooks/pay/useYearToDate';
import { spacing } from '../../themes/metrics';
import { TimesheetLink } from '../timesheets/TimesheetLink';
import { PayslipCard } from './PayslipCard';
import { YearToDateSection } from './YearToDateSection';

/** The year to date follows this many months; a paged list has no fixed end. */
const RECENT_MONTH_COUNT = 3;

export function PayScreen() {
  const { t } = useTranslation(['pay', 'navigation']);
  const navigation = useNavigation();
  const query = usePayslips();
  const payslips = query.data ?? [];
  const yearToDateQuery = useYearToDate(payslips[0]?.month);
  const recentCount = Math.min(RECENT_MONTH_COUNT, payslips.length);

  function renderPayslip(payslip: CheckedPayslip, index: number) {
    return (
      <View style={styles.item}>
        {index === 0 && <SectionHeader title={t('payslips')} />}
        {index === recentCount && (
          <SectionHeader title={t('earlierPayslips')} />
        )}
        <PayslipCard payslip={payslip} />
        {index === recentCount - 1 && (
          <YearToDateSection query={yearToDateQuery} />
        )}
      </View>
    );
  }

  return (
    <ListScreen
      title={t('navigation:tabs.Pay')}
      query={query}
      relatedQueries={[yearToDateQuery]}
      header={
        <>
          <TimesheetLink />
          <Columns>
            <Tile
              icon={Receipt}
              pastel="teal"
              label={t('expenses')}
              onPress={() => navigation.navigate('Expenses')}
            />
            <Tile
              icon={HandCoins}
              pastel="yellow"
              label={t('advances')}
              onPress={() => navigation.navigate('Advances')}
            />
          </Columns>
        </>
      }
      getItemKey={payslip => payslip.id}
      renderItem={renderPayslip}
      empty={{
        icon: Wallet,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
