import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useCanOpenRoute } from '../../hooks/auth/useCanOpenRoute';
import type { RootStackParamList } from '../../types/navigation';

interface LeaverGateProps {
  routeName: keyof RootStackParamList;
  children: ReactNode;
}

/** An old notification can still lead to a screen that a leaver may not use. */
export function LeaverGate({ routeName, children }: LeaverGateProps) {
  const { t } = useTranslation('auth');
  if (useCanOpenRoute(routeName)) {
    return children;
  }
  return (
    <Screen title={t('leaver.unavailable')}>
      <EmptyState
        icon={CalendarOff}
        title={t('leaver.title')}
        message={t('leaver.stillAvailable')}
      />
    </Screen>
  );
}
