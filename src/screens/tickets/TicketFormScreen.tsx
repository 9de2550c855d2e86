import { findCategory } from '@muster/domain/company/categories';
import {
  newTicketSchema,
  type NewTicket,
} from '@muster/domain/tickets/schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { DropdownField } from '../../components/fields/DropdownField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useServices } from '../../hooks/app/useServices';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useProfile } from '../../hooks/auth/useProfile';
import { useZodForm } from '../../hooks/forms/useZodForm';
import { useCreateTicket } from '../../hooks/tickets/useCreateTicket';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import type { ScreenProps, ScreenRoute } from '../../types/navigation';

export function TicketFormScreen({ route }: ScreenProps<'TicketForm'>) {
  const { subject = '', category = '', message = '' } = route.params ?? {};
  const { t } = useTranslation(['tickets', 'common']);
  const { drafts } = useServices();
  const isApproved = useIsApproved();
  const categories = useProfile().company.ticket_categories;
  const getCategoryLabel = useCategoryLabel('tickets');
  const { createRecord } = useCreateTicket();
  const form = useZodForm(newTicketSchema, {
    subject,
    category: findCategory(categories, category) ?? '',
    message,
  });

  async function sendTicket(body: NewTicket): Promise<ScreenRoute> {
    const { record } = await createRecord({ body }, t('form.sent'));
    if (route.params?.closedTicketId) {
      drafts.removeDraft(route.params.closedTicketId);
    }
    return { name: 'TicketThread', params: { id: record.id } };
  }

  return (
    <FormScreen
      title={t('new')}
      form={form}
      submitLabel={t('form.send')}
      isSubmitDisabled={!isApproved}
      onSubmit={sendTicket}
    >
      {!isApproved && <Notice message={t('common:errors.not_approved')} />}
      <DropdownField
        control={form.control}
        name="category"
        label={t('form.category')}
        options={categories.map(value => ({
          value,
          label: getCategoryLabel(value),
        }))}
      />
      <TextField
        control={form.control}
        name="subject"
        label={t('form.subject')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <TextField
        control={form.control}
        name="message"
        label={t('form.message')}
        hint={t('form.messageHint')}
        multiline
      />
    </FormScreen>
  );
}
