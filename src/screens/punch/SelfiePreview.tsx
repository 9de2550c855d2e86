import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { TextButton } from '../../components/buttons/TextButton';
import { Icon } from '../../components/text/Icon';
import { useDevice } from '../../hooks/app/useDevice';
import type { SelfieCheck } from '../../hooks/punch/useSelfieCheck';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';

interface SelfiePreviewProps {
  check: SelfieCheck;
}

/** The viewfinder keeps running under a captured selfie, so a retake is instant. */
export function SelfiePreview({ check }: SelfiePreviewProps) {
  const { t } = useTranslation('punch');
  const { colors } = useTheme();
  const styles = useStyles();
  const { Viewfinder } = useDevice().camera;
  const { status, selfie, viewfinderProps } = check;
  if (status === 'denied' || status === 'camera_error') {
    return <Icon icon={CameraOff} color="muted" size={scaleSize(56)} />;
  }

  const resultColor = colors.fills[status === 'accepted' ? 'good' : 'bad'];
  return (
    <>
      {viewfinderProps && (
        <Viewfinder {...viewfinderProps} style={StyleSheet.absoluteFill} />
      )}
      {selfie && (
        <Image
          accessible
          aria-label={t('selfie.photo')}
          source={{ uri: selfie.uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
          <Ellipse
            cx={50}
            cy={46}
            rx={28}
            ry={36}
            stroke={selfie ? resultColor : colors.punchOut}
            strokeWidth={0.8}
          />
        </Svg>
      </View>
      {status === 'accepted' && (
        <View style={styles.retake}>
          <TextButton
            icon={RotateCcw}
            label={t('actions.retake')}
            color="text"
            onPress={check.discardSelfie}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  retake: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.dialog,
  },
}));
