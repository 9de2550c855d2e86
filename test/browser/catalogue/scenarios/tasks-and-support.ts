import { requireSuccess } from '../../../../server/test/support/test-client';
import type { Driver } from '../driver';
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

const FIRST_MESSAGE = 'My fuel card was declined.';
const LONG_SUBJECT =
  'Fuel card declined at three stations on the way to the northern depot, although its monthly limit was raised last week';
const LONG_REPLY = `${'Keep the receipt of each purchase.\n'.repeat(40)}Claim them at https://example.com/fuel-cards.`;

async function addTicket({ server, user }: Driver, subject: string) {
  const client = await createEmployeeClient(server, user.id);
  const { id } = await requireSuccess(
    client.post('/tickets', {
      subject,
      category: 'payroll',
      message: FIRST_MESSAGE,
    }),
  );
  return { id };
}

async function addReply({ user, findRecord }: Driver, body: string) {
  const { id } = await findRecord('/tickets');
  await requireSuccess(
    user.admin.post(`/admin/tickets/${id}/messages`, { body }),
  );
}

export const TASKS_AND_SUPPORT_SCENARIOS = {
  Tasks: [
    FILLED,
    EMPTY,
    LOADING,
    ERROR,
    { ...ERROR, name: 'offlineUncached', phoneState: { network: 'offline' } },
    { name: 'leaver', user: 'leaver' },
  ],
  TaskDetail: [
    {
      name: 'progressSheet',
      getParams: selectRecord('/tasks', 'in_progress'),
      waitForContent: ({ phone, translate }) =>
        phone.getButton(new RegExp(`^${translate('tasks:progress')},`)).click(),
    },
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
      name: 'longReply',
      user: 'withoutRoster',
      async getParams(driver) {
        const params = await addTicket(driver, LONG_SUBJECT);
        await addReply(driver, LONG_REPLY);
        return params;
      },
      steps: {
        async unreadReply(driver) {
          const { phone, translate } = driver;
          await phone.getText(FIRST_MESSAGE).scrollIntoViewIfNeeded();
          await addReply(driver, 'Your new card is ready.');
          await phone
            .getButton(translate('tickets:unreadReplies', { count: 1 }))
            .waitFor();
        },
        subjectSheet: ({ phone }) => phone.getText(LONG_SUBJECT).click(),
      },
    },
    {
      name: 'new',
      user: 'field',
      getParams: driver => addTicket(driver, 'Fuel card'),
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
        async signOutDialog({ getButton, phone, translate, waitForText }) {
          await getButton('common:actions.back').click();
          await phone
            .getButton(new RegExp(`^${translate('navigation:header.profile')}`))
            .click();
          await getButton('auth:signOut.action').click();
          await waitForText('auth:signOut.titles.drafts');
        },
        async pendingDraft({ getButton, phone, translate }) {
          await getButton('auth:signOut.cancel').click();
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
  Notifications: [
    FILLED,
    { name: 'adminChanges', user: 'withLateChanges' },
    EMPTY,
  ],
} satisfies Partial<Catalogue>;
