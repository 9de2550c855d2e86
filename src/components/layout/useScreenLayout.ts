import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, TAB_BAR_CLEARANCE } from '../../themes/metrics';
import { IsInsideTabsContext } from './IsInsideTabsContext';

/** Styles that keep a screen's parts clear of the system bars and the tab bar. */
export function useScreenLayout(hasFooter: boolean) {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(IsInsideTabsContext);
  const screenTop = isInsideTabs ? insets.top + sizes.header : 0;
  const bottomInset = insets.bottom + (isInsideTabs ? TAB_BAR_CLEARANCE : 0);
  const contentInset = hasFooter ? 0 : bottomInset;
  const footerInset = hasFooter ? bottomInset : 0;

  return {
    isInsideTabs,
    contentInset,
    // The footer's bottom inset is empty, so the keyboard may cover it.
    keyboardOffset: screenTop - footerInset,
    pageStyle: {
      paddingTop: isInsideTabs ? 0 : insets.top,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
    contentStyle: [
      styles.column,
      styles.content,
      { paddingBottom: contentInset + spacing.lg },
    ],
    footerStyle: [
      styles.column,
      styles.footer,
      { paddingBottom: footerInset + spacing.md },
    ],
  };
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm },
});
