import { getDisplayName } from '@muster/domain/employees/display-name';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/cards/Avatar';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Text } from '../../components/text/Text';
import { useProfile } from '../../hooks/auth/useProfile';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

const TONES_BY_STATUS = {
  draft: 'neutral',
  pending_review: 'waiting',
  rejected: 'bad',
} as const;

export function ProfileHeading() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const profile = useProfile();
  const { full_name, company, site, onboarding_status: status } = profile;

  return (
    <View style={styles.heading}>
      <View style={styles.ring}>
        <Avatar name={full_name} size="large" />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {getDisplayName(profile)}
      </Text>
      <Text color="muted" align="center">
        {site ? `${company.name} · ${site.name}` : company.name}
      </Text>
      {status !== 'approved' && (
        <StatusBadge
          label={t(`approval.${status}.title`)}
          tone={TONES_BY_STATUS[status]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  ring: {
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  name: { alignSelf: 'stretch' },
}));
