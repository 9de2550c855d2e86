import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/metrics';
import { Text, type TextColor } from '../../components/text/Text';

interface ChangedValueProps {
  /** Struck through. Omitted for a value that is new. */
  before?: string;
  /** Omitted for a value that was removed. */
  after?: string;
  color?: TextColor;
}

/** A value before and after a change, or the plain value when they are equal. */
export function ChangedValue({ before, after, color }: ChangedValueProps) {
  const { t } = useTranslation('regularizations');
  if (before === after) {
    return <Text align="right">{after}</Text>;
  }
  // A screen reader does not announce a strike-through.
  const label =
    before && after ? t('change', { before, after }) : (after ?? before);
  return (
    <View role="group" aria-label={label} style={styles.values}>
      {before ? (
        <Text color="muted" isStruck>
          {before}
        </Text>
      ) : null}
      {after ? (
        <Text weight="bold" color={color}>
          {after}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
