import { useTranslation } from 'react-i18next';

/** The accessible name of a control with a count badge: "Tasks, 2 unread". */
export function useUnreadLabel(label: string, count: number): string {
  const { t } = useTranslation();
  return count > 0 ? t('labels.withUnreadCount', { label, count }) : label;
}
