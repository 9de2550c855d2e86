import { getMonth } from '@muster/domain/time/calendar';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';

interface MonthHeadingProps {
  date: string;
  /** The date of the list's previous item. */
  previousDate: string | undefined;
}

/** Names the month above its first item in a list of dates. */
export function MonthHeading({ date, previousDate }: MonthHeadingProps) {
  const { formatMonth } = useFormat();
  if (previousDate && getMonth(previousDate) === getMonth(date)) {
    return null;
  }
  return (
    <Text role="heading" variant="section" style={styles.heading}>
      {formatMonth(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
