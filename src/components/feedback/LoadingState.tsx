import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { Card } from '../cards/Card';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

export function LoadingState() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.container}
    >
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.subtitle]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.md },
  card: { gap: spacing.md },
  line: { borderRadius: radii.pill, backgroundColor: colors.avatar },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
}));
