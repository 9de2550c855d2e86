import { formatMoney } from '@muster/domain/money/format';
import { View } from 'react-native';
import { Text } from './Text';

interface HeadlineAmountProps {
  label: string;
  amount: string;
  currency: string;
}

/** A long amount shrinks, because a line break would split its digits. */
export function HeadlineAmount({
  label,
  amount,
  currency,
}: HeadlineAmountProps) {
  return (
    <View accessible>
      <Text color="muted">{label}</Text>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount, currency)}
      </Text>
    </View>
  );
}
