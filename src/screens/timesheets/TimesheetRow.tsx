import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/metrics';

interface TimesheetRowProps {
  date: string;
  caption: string;
  captionTone: Tone;
  onPress(): void;
  /** Shown beside the date, or below it where there is no room. */
  children: ReactNode;
}

export function TimesheetRow({
  date,
  caption,
  captionTone,
  onPress,
  children,
}: TimesheetRowProps) {
  const { formatDate } = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text>{formatDate(date)}</Text>
        <Text variant="caption" color={captionTone}>
          {caption}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: '85%' },
});
