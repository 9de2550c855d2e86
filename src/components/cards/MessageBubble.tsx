import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { LinkedText } from '../text/LinkedText';
import { Text } from '../text/Text';

interface MessageBubbleProps {
  body: string;
  /** Author and time, such as "HR · today 13:52". */
  caption: string;
  isOwn: boolean;
}

export function MessageBubble({ body, caption, isOwn }: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <View style={isOwn ? styles.ownMessage : styles.otherMessage}>
      <View
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        <LinkedText text={body} color={isOwn ? 'onAccent' : undefined} />
      </View>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ownMessage: { alignItems: 'flex-end' },
  otherMessage: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
  },
  ownBubble: {
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  otherBubble: {
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.input,
  },
}));
