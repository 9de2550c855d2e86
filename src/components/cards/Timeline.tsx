import { View } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { Text } from '../text/Text';

const DOT_SIZE = 12;

export interface TimelineStep {
  title: string;
  caption?: string;
  /** Free text, such as a reviewer's note. */
  note?: string | null;
  /** Omitted for a step that has not happened yet, which is drawn hollow. */
  tone?: Tone;
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

export function Timeline({ steps }: TimelineProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="list">
      {steps.map(({ title, caption, note, tone }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  tone ? { backgroundColor: colors[tone] } : styles.hollowDot,
                ]}
              />
              {hasNextStep && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spaced]}>
              <Text weight="medium" color={tone ? 'text' : 'muted'}>
                {title}
              </Text>
              {caption ? (
                <Text variant="caption" color="muted">
                  {caption}
                </Text>
              ) : null}
              {note ? <Text>{note}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (typography.body.lineHeight - DOT_SIZE) / 2,
    borderRadius: radii.pill,
  },
  hollowDot: { borderWidth: 1.5, borderColor: colors.muted },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.lg },
}));
