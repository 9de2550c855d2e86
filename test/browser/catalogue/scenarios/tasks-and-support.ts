import { requireSuccess } from '../../../../server/test/support/test-client';
import {
  EMPTY,
  ERROR,
  FILLED,
  goOffline,
  LOADING,
  openPicker,
  pressButton,
  selectRecord,
  submitInvalidForm,
  type Catalogue,
} from '../scenario';
import { createEmployeeClient } from '../users';

export const TASKS_AND_SUPPORT_SCENARIOS = {
  Tasks: [
    FILLED,
    EMPTY,
    LOADING,
    ERROR,
    { ...ERROR, name: 'offlineUncached', phoneState: { network: 'offline' } },
  ],
  TaskDetail: [
    {
      ...FILLED,
      getParams: selectRecord('/tasks', 'in_progress'),
      steps: {
        timeLogSheet: pressButton('tasks:time.log'),
        timeLogErrors: submitInvalidForm('common:actions.save'),
      },
    },
  ],
  Announcements: [FILLED, EMPTY],
  AnnouncementDetail: [
    { ...FILLED, user: 'night', getParams: selectRecord('/announcements') },
  ],
  Tickets: [FILLED, EMPTY],
  TicketForm: [
    {
      name: 'blank',
      steps: {
        errors: submitInvalidForm('tickets:form.send'),
        offline: goOffline,
        categoryPicker: openPicker('tickets:form.category'),
      },
    },
  ],
  TicketThread: [
    { ...FILLED, getParams: selectRecord('/tickets') },
    { name: 'resolved', getParams: selectRecord('/tickets', 'resolved') },
    {
      name: 'new',
      user: 'field',
      async getParams({ server, user }) {
        const client = await createEmployeeClient(server, user.id);
        const { id } = await requireSuccess(
          client.post('/tickets', {
            subject: 'Fuel card',
            category: 'payroll',
            message: 'My fuel card was declined.',
          }),
        );
        return { id };
      },
      steps: {
        async closedWithReply({
          server,
          getField,
          findRecord,
          waitForText,
          getButton,
        }) {
          await getField('tickets:thread.reply').fill(
            'It was declined again this morning, at the depot.',
          );
          const { id } = await findRecord('/tickets');
          await server.context.db.query(
            "UPDATE tickets SET status = 'closed' WHERE id = $1",
            [id],
          );
          await getButton('common:actions.send').click();
          await waitForText('tickets:thread.unsentReply');
        },
        async pendingDraft({ getButton, phone, translate }) {
          await getButton('common:actions.back').click();
          await phone
            .getButton(new RegExp(`^${translate('navigation:header.profile')}`))
            .click();
          await phone
            .getButton(new RegExp(`^${translate('uploads:title')}`))
            .click();
        },
        async draftDiscarded({ getButton }) {
          await getButton('common:form.discard').click();
          await getButton('uploads:drafts.discard').click();
        },
      },
    },
  ],
  Notifications: [FILLED, EMPTY],
} satisfies Partial<Catalogue>;
