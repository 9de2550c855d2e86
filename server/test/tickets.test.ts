import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { Notification } from '@muster/domain/notifications/schemas';
import type {
  Ticket,
  TicketDetail,
  TicketMessage,
  TicketStatus,
} from '@muster/domain/tickets/schemas';
import sql from 'sql-template-tag';
import { queryRow } from '../src/core/db/query';
import { selectUnreadReplyCount } from '../src/features/tickets/queries';
import { assertError } from './support/assert-error';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const NEW_TICKET = {
  subject: 'January payslip',
  category: 'payroll',
  message: 'The overtime is missing.',
};

const server = await startTestServer();
const company = await server.createCompany();
after(() => server.stop());

async function raiseTicket() {
  const employee = await company.addEmployee();
  const ticket: TicketDetail = await requireSuccess(
    employee.post('/tickets', NEW_TICKET),
  );
  return { employee, ticket, path: `/tickets/${ticket.id}` };
}

function replyAsAdmin({ id }: Ticket, body = 'We are checking.') {
  return company.admin.post(`/admin/tickets/${id}/messages`, { body });
}

function setStatus({ id }: Ticket, status: TicketStatus) {
  return company.admin.patch(`/admin/tickets/${id}`, { status });
}

async function getStatus({ id }: Ticket): Promise<TicketStatus> {
  return (await company.admin.get(`/admin/tickets/${id}`)).body.status;
}

async function countUnreadReplies(employee: TestEmployee): Promise<number> {
  const row = await queryRow<{ count: number }>(
    server.context.db,
    sql`SELECT ${selectUnreadReplyCount(employee.id)} AS count`,
  );
  return row.count;
}

describe('raising a ticket', () => {
  it('opens the ticket with its first message', async () => {
    const { ticket } = await raiseTicket();
    assert.equal(ticket.status, 'open');
    assert.deepEqual(
      ticket.messages.map(message => [message.author_role, message.body]),
      [['employee', NEW_TICKET.message]],
    );
  });

  it("stores a category in the company's spelling", async () => {
    const employee = await company.addEmployee();
    const { body } = await employee.post('/tickets', {
      ...NEW_TICKET,
      category: ' Payroll ',
    });
    assert.equal(body.category, 'payroll');
  });

  it('refuses a category that the company does not have', async () => {
    const employee = await company.addEmployee();
    assertError(
      await employee.post('/tickets', { ...NEW_TICKET, category: 'parking' }),
      422,
      'unknown_ticket_category',
    );
  });

  it('refuses a blank message', async () => {
    const employee = await company.addEmployee();
    assertError(
      await employee.post('/tickets', { ...NEW_TICKET, message: ' \n' }),
      400,
      'invalid_request',
    );
  });

  it('stores one ticket when it is sent twice concurrently', async () => {
    const employee = await company.addEmployee();
    const newTicket = { ...NEW_TICKET, id: randomUUID() };
    const sendTicket = () =>
      requireSuccess(employee.post('/tickets', newTicket));
    const [first, second] = await Promise.all([sendTicket(), sendTicket()]);
    assert.deepEqual(second, first);
    assert.equal((await employee.get('/tickets')).body.items.length, 1);
  });
});

describe('status', () => {
  it("moves an open ticket to in_progress on an admin's reply", async () => {
    const { ticket } = await raiseTicket();
    await replyAsAdmin(ticket);
    assert.equal(await getStatus(ticket), 'in_progress');
  });

  it("keeps an open ticket open on the employee's reply", async () => {
    const { employee, ticket, path } = await raiseTicket();
    await requireSuccess(
      employee.post(`${path}/messages`, { body: 'Any news?' }),
    );
    assert.equal(await getStatus(ticket), 'open');
  });

  it("reopens a resolved ticket on the employee's reply", async () => {
    const { employee, ticket, path } = await raiseTicket();
    await requireSuccess(setStatus(ticket, 'resolved'));
    await employee.post(`${path}/messages`, { body: 'It is still missing.' });
    assert.equal(await getStatus(ticket), 'open');
  });

  it("keeps a resolved ticket resolved on an admin's reply", async () => {
    const { ticket } = await raiseTicket();
    await setStatus(ticket, 'resolved');
    await requireSuccess(replyAsAdmin(ticket));
    assert.equal(await getStatus(ticket), 'resolved');
  });

  it('makes a closed ticket read-only for both sides', async () => {
    const { employee, ticket, path } = await raiseTicket();
    await setStatus(ticket, 'closed');
    const responses = await Promise.all([
      employee.post(`${path}/messages`, { body: 'One more question.' }),
      replyAsAdmin(ticket),
      setStatus(ticket, 'open'),
    ]);
    responses.forEach(response => assertError(response, 409, 'ticket_closed'));
  });

  it('notifies the employee once of each reply, resolution and closure', async () => {
    const { employee, ticket } = await raiseTicket();
    await replyAsAdmin(ticket);
    await setStatus(ticket, 'resolved');
    await setStatus(ticket, 'resolved');
    await setStatus(ticket, 'closed');
    const { items } = await requireSuccess(employee.get('/notifications'));
    assert.deepEqual(
      items.map((item: Notification) => item.event),
      ['closed', 'resolved', 'replied'],
    );
  });
});

describe('messages', () => {
  it('answers a retry with the first message, even after the ticket closes', async () => {
    const { employee, ticket, path } = await raiseTicket();
    const reply = { id: randomUUID(), body: 'Thank you.' };
    const first = await requireSuccess(
      employee.post(`${path}/messages`, reply),
    );
    await setStatus(ticket, 'closed');
    const retry = await employee.post(`${path}/messages`, reply);
    assert.deepEqual(retry.body, first);
  });

  it('embeds the newest page and a cursor to older messages', async () => {
    const { employee, ticket, path } = await raiseTicket();
    const replies = Array.from({ length: 51 }, (_, index) => `Reply ${index}`);
    for (const reply of replies) {
      await replyAsAdmin(ticket, reply);
    }
    const { messages, messages_next_cursor: cursor } = await requireSuccess(
      employee.get(path),
    );
    const { items } = await requireSuccess(
      employee.get(`${path}/messages?cursor=${cursor}`),
    );
    const getBody = (message: TicketMessage) => message.body;
    assert.deepEqual(messages.map(getBody), replies.slice(1));
    assert.deepEqual(items.map(getBody), ['Reply 0', NEW_TICKET.message]);
  });

  it('keeps the replies after the one that was read unread', async () => {
    const { employee, ticket, path } = await raiseTicket();
    const { id } = await requireSuccess(replyAsAdmin(ticket));
    await replyAsAdmin(ticket);
    await employee.post(`${path}/read?last_read_id=${id}`);
    assert.equal(await countUnreadReplies(employee), 1);
  });

  it('ignores a read mark that arrives after a later one', async () => {
    const { employee, ticket, path } = await raiseTicket();
    await replyAsAdmin(ticket);
    await employee.post(`${path}/read`);
    await requireSuccess(
      employee.post(`${path}/read?last_read_id=${ticket.id}`),
    );
    assert.equal(await countUnreadReplies(employee), 0);
  });

  it('counts concurrent admin replies as unread until the ticket is read', async () => {
    const { employee, ticket, path } = await raiseTicket();
    await Promise.all([replyAsAdmin(ticket), replyAsAdmin(ticket)]);
    assert.equal(await countUnreadReplies(employee), 2);
    await employee.post(`${path}/read`);
    assert.equal(await countUnreadReplies(employee), 0);
  });
});

describe('lists', () => {
  it('puts the ticket with the newest message first', async () => {
    const { employee, ticket } = await raiseTicket();
    await employee.post('/tickets', {
      ...NEW_TICKET,
      message: 'A second question.',
    });
    server.clock.advanceTime(1000);
    await replyAsAdmin(ticket, 'An answer to the first.');
    const { items } = await requireSuccess(employee.get('/tickets'));
    assert.deepEqual(
      items.map((item: Ticket) => item.last_message_preview),
      ['An answer to the first.', 'A second question.'],
    );
  });

  it("filters the admin's list by employee and status", async () => {
    const { employee, ticket } = await raiseTicket();
    await employee.post('/tickets', NEW_TICKET);
    await setStatus(ticket, 'resolved');
    const { items } = await requireSuccess(
      company.admin.get(
        `/admin/tickets?employee_id=${employee.id}&status=resolved`,
      ),
    );
    assert.deepEqual(
      items.map((item: Ticket) => item.id),
      [ticket.id],
    );
  });
});

describe('access', () => {
  it("answers 404 on every route of someone else's ticket", async () => {
    const { ticket, path } = await raiseTicket();
    const colleague = await company.addEmployee();
    const { admin: foreignAdmin } = await server.createCompany();
    const responses = await Promise.all([
      colleague.get(path),
      colleague.post(`${path}/read`),
      colleague.get(`${path}/messages`),
      colleague.post(`${path}/messages`, ticket.messages[0]),
      foreignAdmin.get(`/admin${path}`),
      foreignAdmin.patch(`/admin${path}`, { status: 'closed' }),
      foreignAdmin.get(`/admin${path}/messages`),
      foreignAdmin.post(`/admin${path}/messages`, { body: 'Foreign' }),
    ]);
    responses.forEach(response => assertError(response, 404, 'not_found'));
  });

  it("refuses the id of someone else's ticket without returning it", async () => {
    const { ticket } = await raiseTicket();
    const colleague = await company.addEmployee();
    assertError(
      await colleague.post('/tickets', { ...NEW_TICKET, id: ticket.id }),
      409,
      'conflict',
    );
  });

  it('refuses a ticket before approval', async () => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    assert.equal((await joiner.post('/tickets', NEW_TICKET)).status, 403);
  });
});

describe('the note of a resolution', () => {
  const decision = { status: 'resolved', reviewer_note: 'Paid in February.' };

  async function resolveTicket() {
    const { employee, ticket, path } = await raiseTicket();
    await requireSuccess(company.admin.patch(`/admin${path}`, decision));

    async function listReplies(): Promise<string[]> {
      const { messages }: TicketDetail = await requireSuccess(
        employee.get(path),
      );
      return messages.slice(1).map(message => message.body);
    }
    return { employee, ticket, path, listReplies };
  }

  it('stays in the thread when the employee replies', async () => {
    const { employee, path, listReplies } = await resolveTicket();
    await employee.post(`${path}/messages`, { body: 'It was not.' });
    assert.deepEqual(await listReplies(), ['Paid in February.', 'It was not.']);
  });

  it('stays in the thread when the ticket is closed', async () => {
    const { ticket, listReplies } = await resolveTicket();
    await setStatus(ticket, 'closed');
    assert.deepEqual(await listReplies(), ['Paid in February.']);
  });

  it('is added once when the decision is repeated', async () => {
    const { path, listReplies } = await resolveTicket();
    await company.admin.patch(`/admin${path}`, decision);
    assert.deepEqual(await listReplies(), ['Paid in February.']);
  });
});
