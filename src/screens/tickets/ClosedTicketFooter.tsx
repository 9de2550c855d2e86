import type { Ticket } from '@muster/domain/tickets/schemas';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useMessageDraft } from '../../hooks/drafts/useMessageDraft';
import { toPreviewText } from '../../utils/preview-text';

interface ClosedTicketFooterProps {
  ticket: Ticket;
}

/** Offers a new ticket, which starts from the reply that could not be sent. */
export function ClosedTicketFooter({ ticket }: ClosedTicketFooterProps) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { id: closedTicketId, subject, category } = ticket;
  const message = useMessageDraft(closedTicketId)?.body;
  const params = { closedTicketId, subject, category, message };

  return (
    <>
      {message ? (
        <Notice
          tone="waiting"
          title={t('thread.unsentReply')}
          message={toPreviewText(message)}
        />
      ) : null}
      <Button
        variant="secondary"
        icon={Plus}
        label={t(message ? 'thread.sendAsNew' : 'new')}
        onPress={() => navigation.navigate('TicketForm', params)}
      />
    </>
  );
}
