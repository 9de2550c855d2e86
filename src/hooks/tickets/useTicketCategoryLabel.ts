import { DEFAULT_TICKET_CATEGORIES } from '@muster/domain/company/defaults';
import { useTranslation } from 'react-i18next';

/** Translates a default category; a company's own is shown as it was entered. */
export function useTicketCategoryLabel() {
  const { t } = useTranslation('tickets');

  return function getCategoryLabel(category: string): string {
    const key = DEFAULT_TICKET_CATEGORIES.find(name => name === category);
    return key ? t(`categories.${key}`) : category;
  };
}
