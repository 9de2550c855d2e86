import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { ListScreen } from '../../components/layout/ListScreen';
import { Text } from '../../components/text/Text';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { useFormat } from '../../hooks/format/useFormat';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';
import type { ScreenProps } from '../../types/navigation';
import { RequestCard } from './RequestCard';

export function RegularizationsScreen({
  navigation,
}: ScreenProps<'Regularizations'>) {
  const { t } = useTranslation('regularizations');
  const { formatDate } = useFormat();
  const canRequest = useCanRequest();
  const requests = useRegularizations();

  return (
    <ListScreen
      title={t('list.title')}
      query={requests}
      getItemKey={([first]) => first.request_id}
      renderItem={request => {
        const [first] = request;
        return (
          <RequestCard
            title={formatDate(first.date)}
            subtitle={
              first.created_by ? t('history.adminCorrection') : undefined
            }
            request={request}
            onPress={() =>
              navigation.navigate('DayDetail', { date: first.date })
            }
          >
            <Text color="muted">{first.reason}</Text>
            <ReviewerNote record={first} />
          </RequestCard>
        );
      }}
      empty={{
        icon: ClipboardPen,
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
      }}
      footer={
        canRequest && (
          <Button
            icon={Plus}
            label={t('list.new')}
            onPress={() => navigation.navigate('Regularize')}
          />
        )
      }
    />
  );
}
