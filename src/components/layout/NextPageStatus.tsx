import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { TextButton } from '../buttons/TextButton';
import type { ListQuery } from './screen-query';

interface NextPageStatusProps {
  query: ListQuery<unknown>;
}

export function NextPageStatus({ query }: NextPageStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('states.loading')}
        color={colors.muted}
      />
    );
  }
  if (query.isFetchNextPageError && query.fetchNextPage) {
    return (
      <TextButton label={t('actions.retry')} onPress={query.fetchNextPage} />
    );
  }
  return null;
}
