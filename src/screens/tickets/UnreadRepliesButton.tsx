import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

interface UnreadRepliesButtonProps {
  count: number;
  onPress(): void;
}

/** Floats at the bottom of a thread that is scrolled up. */
export function UnreadRepliesButton({
  count,
  onPress,
}: UnreadRepliesButtonProps) {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const label = t('unreadReplies', { count });
  useScreenReaderAlert(label);

  return (
    <View style={styles.pill}>
      <TextButton
        icon={ArrowDown}
        label={label}
        color="onAccent"
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    // Separates it from the employee's own messages, which have its colour.
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
}));
