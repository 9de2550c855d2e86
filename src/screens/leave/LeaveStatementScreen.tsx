import { isBalanceInUse } from '@muster/domain/leave/balance';
import { getYear } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useToday } from '../../hooks/app/useToday';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useLeaveStatement } from '../../hooks/leave/useLeaveStatement';
import type { ScreenProps } from '../../types/navigation';
import { NoBalanceNotice } from './NoBalanceNotice';
import { StatementEntries } from './StatementEntries';
import { StatementSummary } from './StatementSummary';

export function LeaveStatementScreen({
  navigation,
  route,
}: ScreenProps<'LeaveStatement'>) {
  const { t } = useTranslation('leave');
  const currentYear = getYear(useToday());
  const { id, year = currentYear } = route.params;
  const canApply = useIsApproved() && year === currentYear;
  const query = useLeaveStatement(id, year);

  return (
    <DetailScreen
      title={`${query.data?.balance.name ?? t('statement.title')} · ${year}`}
      query={query}
      renderFooter={statement =>
        canApply &&
        statement &&
        isBalanceInUse(statement.balance) && (
          <Button
            label={t('apply')}
            onPress={() =>
              navigation.navigate('LeaveForm', { leaveTypeId: id })
            }
          />
        )
      }
    >
      {statement =>
        statement ? (
          <>
            <StatementSummary
              balance={statement.balance}
              isCurrentYear={year === currentYear}
            />
            <SectionHeader title={t('statement.entries')} />
            <StatementEntries entries={statement.entries} />
            {statement.hasEarlierYear && (
              <TextButton
                label={t('statement.openYear', { year: year - 1 })}
                onPress={() =>
                  navigation.push('LeaveStatement', { id, year: year - 1 })
                }
              />
            )}
          </>
        ) : (
          <NoBalanceNotice />
        )
      }
    </DetailScreen>
  );
}
