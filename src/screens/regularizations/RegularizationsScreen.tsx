import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ListScreen } from '../../components/layout/ListScreen';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';
import type { ScreenProps } from '../../types/navigation';
import { RegularizationCard } from './RegularizationCard';

export function RegularizationsScreen({
  navigation,
}: ScreenProps<'Regularizations'>) {
  const { t } = useTranslation('regularizations');
  const isApproved = useIsApproved();
  const requests = useRegularizations();

  return (
    <ListScreen
      title={t('list.title')}
      query={requests}
      getItemKey={request => request.id}
      renderItem={request => (
        <RegularizationCard
          request={request}
          onPress={() =>
            navigation.navigate('DayDetail', { date: request.date })
          }
        />
      )}
      empty={{
        icon: ClipboardPen,
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
      }}
      footer={
        isApproved && (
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
