import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ValueRow } from '../../components/cards/ValueRow';
import { Text } from '../../components/text/Text';
import type profileTexts from '../../i18n/locales/en/profile.json';

interface DetailRowProps {
  field: keyof typeof profileTexts.fields;
  value: string | null | undefined;
}

export function DetailRow({ field, value }: DetailRowProps) {
  const { t } = useTranslation('profile');
  const label = t(`fields.${field}`);

  if (!value) {
    return (
      <ValueRow
        label={label}
        value={t('details.notGiven')}
        valueColor="muted"
      />
    );
  }
  // An address has several lines, which are hard to read when right-aligned.
  if (field === 'address') {
    return (
      <View accessible>
        <Text color="muted">{label}</Text>
        <Text>{value}</Text>
      </View>
    );
  }
  return <ValueRow label={label} value={value} />;
}
