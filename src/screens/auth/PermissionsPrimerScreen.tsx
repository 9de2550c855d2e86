import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useCanSkipPrompt } from '../../hooks/app/useCanSkipPrompt';
import { usePermissionsPrimer } from '../../hooks/auth/usePermissionsPrimer';
import { useProfile } from '../../hooks/auth/useProfile';
import { getStartRouteName } from '../../navigation/start-route';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import type { ScreenProps } from '../../types/navigation';

const ICONS_BY_PERMISSION = {
  camera: Camera,
  location: MapPin,
  notifications: Bell,
};

export function PermissionsPrimerScreen({
  navigation,
}: ScreenProps<'PermissionsPrimer'>) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const profile = useProfile();
  const canSkipPrompt = useCanSkipPrompt();
  const primer = usePermissionsPrimer(() =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(getStartRouteName(profile)),
  );

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={t('primer.continue')}
            isBusy={primer.isRequesting}
            onPress={primer.requestPermissions}
          />
          {canSkipPrompt && (
            <TextButton
              label={t('primer.skip')}
              color="text"
              isDisabled={primer.isRequesting}
              onPress={primer.skipPrimer}
            />
          )}
        </>
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="welcome">
          {t('primer.title')}
        </Text>
        <Text variant="input" color="muted">
          {t('primer.message')}
        </Text>
      </View>
      {primer.permissions.map(({ name, status }) => (
        <Card key={name} style={styles.card}>
          <View style={[styles.iconCircle, styles[name]]}>
            <Icon icon={ICONS_BY_PERMISSION[name]} color="onAccent" />
          </View>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="section">{t(`primer.${name}.title`)}</Text>
              {status === 'granted' && (
                <StatusBadge label={t('primer.allowed')} tone="good" />
              )}
            </View>
            <Text color="muted">
              {name === 'location' && profile.is_field
                ? t('primer.location.fieldReason')
                : t(`primer.${name}.reason`)}
            </Text>
          </View>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    gap: spacing.sm,
    marginTop: spacing.xxl,
    marginBottom: spacing.md,
  },
  card: { flexDirection: 'row', gap: spacing.lg },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  camera: { backgroundColor: colors.pastels.blue },
  location: { backgroundColor: colors.pastels.teal },
  notifications: { backgroundColor: colors.pastels.yellow },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
