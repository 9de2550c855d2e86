import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { IsCoveredContext } from './IsCoveredContext';

export interface ModalContentProps {
  isVisible: boolean;
  title: string;
  /** Called on a backdrop press and on the system's back action. */
  onClose(): void;
  /**
   * Unmounted while hidden, also under the app lock. State that must survive
   * belongs in the component that renders the dialog or sheet.
   */
  children: ReactNode;
}

interface OverlayProps extends ModalContentProps {
  position: 'center' | 'bottom';
}

/** The native modal and backdrop that `Dialog` and `BottomSheet` share. */
export function Overlay({
  isVisible,
  title,
  onClose,
  position,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useContext(IsCoveredContext);
  if (isCovered) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.layer, styles[position], { paddingTop: insets.top }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
}));
