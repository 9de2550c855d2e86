import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import type { ToastTone } from '../../hooks/feedback/useToast';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { IconText } from '../text/IconText';

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

/** Shown at the top, where no keyboard, tab bar or pinned button covers it. */
export function Toast({ message, tone }: ToastProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useScreenReaderAlert(message);

  return (
    <View style={[styles.container, { top }]}>
      <View role="status" style={styles.toast}>
        <IconText
          icon={tone === 'good' ? CircleCheck : CircleAlert}
          iconColor={tone}
          text={message}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.dayCard,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
}));
