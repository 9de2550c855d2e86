import { formatMoney } from '@muster/domain/money/format';
import { CommonActions, useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { CardActions } from '../../components/cards/CardActions';
import { ListCard } from '../../components/cards/ListCard';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { Text } from '../../components/text/Text';
import { useServices } from '../../hooks/app/useServices';
import { useCanOpenRoute } from '../../hooks/auth/useCanOpenRoute';
import type { Draft } from '../../services/drafts/draft-format';
import type { ScreenRoute } from '../../types/navigation';
import { toPreviewText } from '../../utils/preview-text';

const THREAD_SCREENS = { task: 'TaskDetail', ticket: 'TicketThread' } as const;

function getDraftRoute(draft: Draft): ScreenRoute {
  const { id } = draft;
  switch (draft.kind) {
    case 'claim':
      return {
        name: 'ExpenseForm',
        params: draft.isNew ? undefined : { draftId: id },
      };
    case 'onboarding':
      return { name: 'Onboarding', params: undefined };
    case 'message':
      return { name: THREAD_SCREENS[draft.thread], params: { id } };
  }
}

function getPreviewText({ kind, edits }: Draft): string | undefined {
  if (kind === 'claim' && edits.amount && edits.currency) {
    return formatMoney(edits.amount, edits.currency);
  }
  return kind === 'message' ? toPreviewText(edits.body) : undefined;
}

interface DraftCardProps {
  draft: Draft;
}

export function DraftCard({ draft }: DraftCardProps) {
  const { t } = useTranslation(['uploads', 'common']);
  const navigation = useNavigation();
  const { drafts } = useServices();
  const { name, params } = getDraftRoute(draft);
  const canFinish = useCanOpenRoute(name);

  return (
    <ListCard
      icon={FilePen}
      iconColor="waiting"
      title={t(`drafts.${'thread' in draft ? draft.thread : draft.kind}`)}
      subtitle={getPreviewText(draft)}
    >
      {!canFinish && <Text color="muted">{t('drafts.unavailable')}</Text>}
      <CardActions>
        <ConfirmedAction
          title={t('common:form.discardTitle')}
          message={t('common:form.discardMessage')}
          confirmLabel={t('drafts.discard')}
          onConfirm={() => drafts.removeDraft(draft.id)}
        >
          {open => (
            <TextButton
              label={t('common:form.discard')}
              color="muted"
              onPress={open}
            />
          )}
        </ConfirmedAction>
        {canFinish && (
          <TextButton
            label={t('drafts.open')}
            onPress={() =>
              navigation.dispatch(
                CommonActions.navigate(name, params, { pop: true }),
              )
            }
          />
        )}
      </CardActions>
    </ListCard>
  );
}
