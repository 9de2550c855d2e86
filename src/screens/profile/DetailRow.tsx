import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components/cards/ValueRow';
import type profileTexts from '../../i18n/locales/en/profile.json';

interface DetailRowProps {
  field: keyof typeof profileTexts.fields;
  value: string | null | undefined;
}

export function DetailRow({ field, value }: DetailRowProps) {
  const { t } = useTranslation('profile');
  return (
    <ValueRow
      label={t(`fields.${field}`)}
      value={value || t('details.notGiven')}
      valueColor={value ? 'text' : 'muted'}
    />
  );
}
