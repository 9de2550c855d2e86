import IdCard from 'lucide-react-native/icons/id-card';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { SettingsRow } from '../../components/cards/SettingsRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';
import { useTrackingSummary } from '../../hooks/tracking/useTrackingSummary';
import { spacing } from '../../themes/metrics';
import type { ScreenProps } from '../../types/navigation';
import { SignOutRow } from '../auth/SignOutRow';
import { PendingUploadsRow } from './PendingUploadsRow';
import { PreferenceRows } from './PreferenceRows';
import { PrivacyPolicyLink } from './PrivacyPolicyLink';
import { ProfileHeading } from './ProfileHeading';
import { SecurityRows } from './SecurityRows';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const { appVersion } = useDevice().system;
  const isLeaver = useIsLeaver();
  const trackingSummary = useTrackingSummary();

  return (
    <ScrollScreen title={t('title')}>
      <ProfileHeading />
      <Card style={styles.rows}>
        <SettingsRow
          icon={IdCard}
          label={t('details.title')}
          onPress={() => navigation.navigate('PersonalDetails')}
        />
        <Divider />
        {!isLeaver && (
          <>
            <SettingsRow
              {...trackingSummary}
              icon={Navigation}
              onPress={() => navigation.navigate('TrackingStatus')}
            />
            <Divider />
          </>
        )}
        <PendingUploadsRow />
      </Card>
      <Card style={styles.rows}>
        <PreferenceRows />
        <Divider />
        <SecurityRows />
      </Card>
      <SignOutRow />
      <PrivacyPolicyLink />
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.sm },
});
