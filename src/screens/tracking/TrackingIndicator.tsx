import { getTrackingState } from '@muster/domain/tracking/status';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { IconText } from '../../components/text/IconText';
import { useTrackingStatus } from '../../hooks/tracking/useTrackingStatus';
import { spacing } from '../../themes/metrics';
import { TRACKING_APPEARANCE } from './tracking-appearance';

export function TrackingIndicator() {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const status = useTrackingStatus();
  if (!status) {
    return null;
  }

  const state = getTrackingState(status);
  const { icon, tone } = TRACKING_APPEARANCE[state];
  return (
    <Touchable
      style={styles.target}
      onPress={() => navigation.navigate('TrackingStatus')}
    >
      <IconText
        icon={icon}
        variant="caption"
        color={state === 'on' ? 'muted' : tone}
        iconColor={tone}
        text={t(`states.${state}`)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps its neighbours, so the line keeps a caption's height.
  target: {
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
});
