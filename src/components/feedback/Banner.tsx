import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { spacing } from '../../themes/metrics';
import { IconText } from '../text/IconText';

interface BannerProps {
  message: string;
}

/** A full-width strip below the header that reports a connection problem. */
export function Banner({ message }: BannerProps) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <IconText
        icon={CloudOff}
        iconColor="waiting"
        text={message}
        variant="caption"
        color="waiting"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.input,
  },
}));
