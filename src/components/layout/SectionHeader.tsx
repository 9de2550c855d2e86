import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import type { Action } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target use the column's gaps.
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
});
