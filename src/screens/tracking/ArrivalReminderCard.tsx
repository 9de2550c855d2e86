import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Text } from '../../components/text/Text';
import { usePermission } from '../../hooks/app/usePermission';
import { usePreferences } from '../../hooks/app/usePreferences';
import {
  useArrivalReminderState,
  type ArrivalReminderState,
} from '../../hooks/tracking/useArrivalReminderState';
import { useLocationConsent } from '../../hooks/tracking/useLocationConsent';
import { useWatchedSites } from '../../hooks/tracking/useWatchedSites';
import { spacing } from '../../themes/metrics';
import { LocationDisclosure } from './LocationDisclosure';

export function ArrivalReminderCard() {
  const { t } = useTranslation('tracking');
  const sites = useWatchedSites();
  const { updatePreferences } = usePreferences();
  const notifications = usePermission('notifications');
  const consent = useLocationConsent();
  const state = useArrivalReminderState();
  if (!state) {
    return null;
  }

  const actions: Partial<Record<ArrivalReminderState, Action>> = {
    notifications_off: {
      label: t('actions.enableNotifications'),
      onPress: () => updatePreferences({ areNotificationsEnabled: true }),
    },
    notifications_denied: {
      label: t('actions.enableNotifications'),
      onPress:
        notifications.status === 'blocked'
          ? notifications.openSettings
          : notifications.requestPermission,
    },
    no_background: {
      label: t('actions.enableReminder'),
      onPress: consent.showDisclosure,
    },
  };
  const action = actions[state];
  const isOn = state === 'on';
  const site = sites.length > 1 ? t('arrival.yourSite') : sites[0]?.name;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="section" style={styles.title}>
          {t('arrival.title')}
        </Text>
        <StatusBadge
          label={t(isOn ? 'shortStates.on' : 'shortStates.off')}
          tone={isOn ? 'good' : 'muted'}
        />
      </View>
      <Text color="muted">{t(`arrival.${state}`, { site })}</Text>
      {action && <Button {...action} />}
      <LocationDisclosure consent={consent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
