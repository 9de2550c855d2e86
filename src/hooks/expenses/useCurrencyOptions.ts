import { CURRENCY_CODES } from '@muster/domain/money/currency';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../auth/useProfile';

/** Listed after the company's currency and before the alphabetical rest. */
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** The names are bundled, because Hermes has no `Intl.DisplayNames`. */
export function useCurrencyOptions() {
  const { t } = useTranslation('currencies');
  const { currency } = useProfile().company;

  return useMemo(() => {
    const codes = new Set([currency, ...COMMON_CURRENCIES, ...CURRENCY_CODES]);
    return [...codes].map(code => ({
      value: code,
      label: code,
      description: t(code, { defaultValue: code }),
      // Many who read Hindi or Bengali type in English.
      keywords: t(code, { defaultValue: code, lng: 'en' }),
    }));
  }, [t, currency]);
}
