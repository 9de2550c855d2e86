import { useTranslation } from 'react-i18next';

/** Translates a default category; a company's own is shown as it was entered. */
export function useCategoryLabel(namespace: 'expenses' | 'tickets') {
  const { t } = useTranslation(namespace);
  const labels = Object.entries(t('categories', { returnObjects: true }));
  return (category: string) => new Map(labels).get(category) ?? category;
}
