import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import type { ToastTone } from '../../hooks/feedback/useToast';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { IconText } from '../text/IconText';
import { IsCoveredContext } from './IsCoveredContext';

export interface ToastContent {
  message: string;
  tone: ToastTone;
}

export const CurrentToastContext = createContext<ToastContent | null>(null);

interface ToastProps {
  /** How much of the parent's bottom the home bar and the tab bar cover. */
  bottomInset: number;
}

/** The current toast, at the bottom of a screen's body and so above its footer. */
export function Toast({ bottomInset }: ToastProps) {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const isCovered = useContext(IsCoveredContext);
  if (!toast || isCovered) {
    return null;
  }

  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.sm }]}>
      <View role="status" style={styles.toast}>
        <IconText
          icon={toast.tone === 'good' ? CircleCheck : CircleAlert}
          iconColor={toast.tone}
          text={toast.message}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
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
