import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Logo } from '../../components/layout/Logo';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Text } from '../../components/text/Text';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';

/** Below this window height, the full-size logo would push the input under the keyboard. */
const COMPACT_HEIGHT = 740;

interface AuthLayoutProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The frame of the sign-in and lock screens: logo, heading, then the controls. */
export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <ScrollScreen
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <View style={[styles.heading, !isCompact && styles.spacedHeading]}>
        <Logo size={isCompact ? scaleSize(64) : undefined} />
        <Text
          role="heading"
          variant="welcome"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text
          variant="input"
          color="muted"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    maxWidth: 480,
    gap: spacing.gutter,
    paddingTop: scaleSize(76),
    paddingHorizontal: spacing.xxl,
  },
  compactContent: { paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xs },
  spacedHeading: { marginBottom: spacing.gutter },
  title: { marginTop: spacing.gutter },
  message: { alignSelf: 'stretch' },
});
