import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Overlay, type ModalContentProps } from './Overlay';

interface BottomSheetProps extends ModalContentProps {
  /** Pinned above the content. The sheet then keeps its maximum height. */
  searchBox?: ReactElement;
  hasCloseButton?: boolean;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  searchBox,
  hasCloseButton = true,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      position="bottom"
    >
      <View
        style={[
          styles.sheet,
          searchBox && styles.expanded,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          {hasCloseButton && (
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          )}
        </View>
        {searchBox && <View style={styles.search}>{searchBox}</View>}
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '94%',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.dialog,
  },
  expanded: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
}));
