import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextColor } from '../../components/text/Text';
import { spacing } from '../../themes/metrics';
import { ChangedValue } from './ChangedValue';

interface ChangeRowProps extends ComponentProps<typeof ChangedValue> {
  label: string;
  labelColor?: TextColor;
  caption?: string | null;
  captionColor?: TextColor;
}

/** A label with a value before and after. Values that do not fit move to the next line. */
export function ChangeRow({
  label,
  labelColor,
  caption,
  captionColor = 'muted',
  ...values
}: ChangeRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text color={labelColor}>{label}</Text>
        {caption ? (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        ) : null}
      </View>
      <ChangedValue {...values} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
