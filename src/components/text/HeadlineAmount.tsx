import { formatMoney } from '@muster/domain/money/format';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

/** The characters of a headline that fit across a card at 100% text size. */
const MAX_HEADLINE_LENGTH = 14;

interface HeadlineAmountProps {
  label: string;
  amount: string;
  currency: string;
}

/** A long amount is set smaller, because a line break would split its digits. */
export function HeadlineAmount({
  label,
  amount,
  currency,
}: HeadlineAmountProps) {
  const { fontScale } = useWindowDimensions();
  const text = formatMoney(amount, currency);
  const isLong = text.length * fontScale > MAX_HEADLINE_LENGTH;

  return (
    <View accessible>
      <Text color="muted">{label}</Text>
      <Text variant={isLong ? 'title' : 'headline'}>{text}</Text>
    </View>
  );
}
