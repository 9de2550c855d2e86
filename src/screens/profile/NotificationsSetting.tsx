import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { usePermission } from '../../hooks/app/usePermission';
import { usePreferences } from '../../hooks/app/usePreferences';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';

export function NotificationsSetting() {
  const { t } = useTranslation(['profile', 'common']);
  const { preferences, updatePreferences } = usePreferences();
  const { status, requestPermission, openSettings } =
    usePermission('notifications');
  const exactAlarms = usePermission('exactAlarms');
  const isLeaver = useIsLeaver();
  const hasLateReminders =
    !isLeaver && status === 'granted' && exactAlarms.status === 'denied';
  const lacksPermission = status === 'denied' || status === 'blocked';

  function setEnabled(areNotificationsEnabled: boolean) {
    updatePreferences({ areNotificationsEnabled });
    if (areNotificationsEnabled && status === 'denied') {
      void requestPermission();
    }
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('notifications.label')}
        description={t('notifications.description')}
        value={preferences.areNotificationsEnabled}
        onChange={setEnabled}
      />
      {preferences.areNotificationsEnabled && lacksPermission && (
        <Notice
          tone="waiting"
          message={t('notifications.notAllowed')}
          action={
            status === 'blocked'
              ? {
                  label: t('common:actions.openSettings'),
                  onPress: openSettings,
                }
              : { label: t('notifications.allow'), onPress: requestPermission }
          }
        />
      )}
      {preferences.areNotificationsEnabled && hasLateReminders && (
        <Notice
          message={t('notifications.inexactAlarms')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: exactAlarms.requestPermission,
          }}
        />
      )}
    </>
  );
}
