import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useProfile } from '../../hooks/auth/useProfile';
import { spacing } from '../../themes/metrics';

const FIELD_FACTS = [
  { name: 'onDutyOnly', icon: Clock },
  { name: 'visibleToCompany', icon: Eye },
  { name: 'notice', icon: Bell },
] as const;

const OFFICE_FACTS = [
  { name: 'staysOnPhone', icon: Smartphone },
  { name: 'punchOnly', icon: MapPin },
] as const;

export function PrivacyFacts() {
  const { t } = useTranslation('tracking');
  const { platform } = useDevice().system;
  const facts = useProfile().is_field ? FIELD_FACTS : OFFICE_FACTS;

  return (
    <Card style={styles.card}>
      {facts.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} color="good" />
          <Text style={styles.text}>
            {t(
              name === 'notice' && platform === 'ios'
                ? 'privacy.statusBar'
                : `privacy.${name}`,
            )}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
