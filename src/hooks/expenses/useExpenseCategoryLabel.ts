import { DEFAULT_EXPENSE_CATEGORIES } from '@muster/domain/company/defaults';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a default category, and leaves any other as it is. */
export function useExpenseCategoryLabel(): (category: string) => string {
  const { t } = useTranslation('expenses');
  return category => {
    const key = DEFAULT_EXPENSE_CATEGORIES.find(name => name === category);
    return key ? t(`categories.${key}`) : category;
  };
}
