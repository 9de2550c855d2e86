import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Text } from '../components/text/Text';
import { useIsApproved } from '../hooks/auth/useIsApproved';
import { usePunchButton } from '../hooks/punch/usePunchButton';
import { createThemedStyles } from '../themes/create-themed-styles';
import { radii, sizes } from '../themes/metrics';

export function PunchCircle() {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const styles = useStyles();
  const isApproved = useIsApproved();
  const { nextType, isDebouncing } = usePunchButton();
  const label = t(`punchCircle.${nextType}`);
  return (
    <Touchable
      aria-label={t(`punchAction.${nextType}`)}
      disabled={!isApproved || isDebouncing}
      onPress={() => navigation.navigate('Punch')}
      style={styles.ring}
    >
      <View
        style={[
          styles.circle,
          styles[nextType],
          !isApproved && styles.disabled,
        ]}
      >
        <Text
          variant={label.length > 4 ? 'body' : 'button'}
          weight="medium"
          color="onAccent"
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: sizes.punchCircle,
    height: sizes.punchCircle,
    marginTop: -sizes.punchCircle / 2,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.page,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  in: { backgroundColor: colors.accent },
  unknown: { backgroundColor: colors.punchOut },
  out: { backgroundColor: colors.punchOut },
  disabled: { opacity: 0.4 },
}));
