import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import type { ToastTone } from '../../hooks/feedback/useToast';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing, TAB_BAR_CLEARANCE } from '../../themes/metrics';
import { IconText } from '../text/IconText';

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

/** Shown above the keyboard, and above the tab bar or a pinned button. */
export function Toast({ message, tone }: ToastProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useScreenReaderAlert(message);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <View
        role="status"
        style={[
          styles.toast,
          { marginBottom: bottom + TAB_BAR_CLEARANCE + spacing.sm },
        ]}
      >
        <IconText
          icon={tone === 'good' ? CircleCheck : CircleAlert}
          iconColor={tone}
          text={message}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.dayCard,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
}));
