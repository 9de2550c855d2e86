import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { Toast } from '../feedback/Toast';
import { ScreenHeader } from './ScreenHeader';
import { useScreenLayout } from './useScreenLayout';

export interface ScreenHeaderOptions {
  /** Shows the back header, except on a tab's screen. */
  title?: string;
  /** An `IconButton` at the trailing edge of the header. */
  headerAction?: ReactNode;
}

export interface ScreenProps extends ScreenHeaderOptions {
  /** Pinned below the header. */
  banner?: ReactNode;
  /** Pinned above the keyboard, the home bar or the tab bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. `children` fill it, without gutters or scrolling. */
export function Screen({
  title,
  headerAction,
  banner,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const layout = useScreenLayout(Boolean(footer));

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both
    // platforms need the padding behavior.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={layout.keyboardOffset}
      style={[styles.page, layout.pageStyle]}
    >
      {title !== undefined && !layout.isInsideTabs && (
        <ScreenHeader title={title} action={headerAction} />
      )}
      {banner}
      <View style={styles.body}>
        {children}
        <Toast bottomInset={layout.contentInset} />
      </View>
      {footer ? <View style={layout.footerStyle}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));
