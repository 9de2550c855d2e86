import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import type { Notification } from '@muster/domain/notifications/schemas';
import type {
  Task,
  TaskComment,
  TaskPatch,
} from '@muster/domain/tasks/schemas';
import sql from 'sql-template-tag';
import { queryRow } from '../src/core/db/query';
import { selectUnreadTaskCount } from '../src/features/tasks/queries';
import { assertError } from './support/assert-error';
import { requireSuccess, type TestClient } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
after(() => server.stop());

function assignTask(
  employee: TestEmployee,
  fields: TaskPatch = {},
): Promise<Task> {
  return requireSuccess(
    company.admin.post('/admin/tasks', {
      employee_id: employee.id,
      title: 'Count the stock',
      ...fields,
    }),
  );
}

async function createEmployeeWithTask(fields?: TaskPatch) {
  const employee = await company.addEmployee();
  const task = await assignTask(employee, fields);
  return { employee, task, path: `/tasks/${task.id}` };
}

async function listTitles(client: TestClient, path: string) {
  const page = await requireSuccess(client.get(path));
  return page.items.map((task: Task) => task.title);
}

async function countUnreadTasks(employee: TestEmployee): Promise<number> {
  const row = await queryRow<{ count: number }>(
    server.context.db,
    sql`SELECT ${selectUnreadTaskCount(employee.id)} AS count`,
  );
  return row.count;
}

describe('status and progress', () => {
  it('sets progress to 100 when the status becomes done', async () => {
    const { employee, path } = await createEmployeeWithTask();
    const { body } = await employee.patch(path, {
      status: 'done',
      progress_pct: 40,
    });
    assert.deepEqual([body.status, body.progress_pct], ['done', 100]);
  });

  it('does not finish a task at 100% progress', async () => {
    const { employee, path } = await createEmployeeWithTask({
      status: 'in_progress',
    });
    const { body } = await employee.patch(path, { progress_pct: 100 });
    assert.deepEqual([body.status, body.progress_pct], ['in_progress', 100]);
  });

  it('refuses lower progress on a task that stays done', async () => {
    const { employee, path } = await createEmployeeWithTask({ status: 'done' });
    assertError(
      await employee.patch(path, { progress_pct: 50 }),
      422,
      'task_done',
    );
  });

  it('reopens a done task with lower progress', async () => {
    const { employee, path } = await createEmployeeWithTask({ status: 'done' });
    const { body } = await employee.patch(path, {
      status: 'blocked',
      progress_pct: 50,
    });
    assert.deepEqual([body.status, body.progress_pct], ['blocked', 50]);
  });

  it('refuses progress that is not a whole percentage', async () => {
    const { employee, path } = await createEmployeeWithTask();
    for (const progress_pct of [-1, 101, 12.5]) {
      assertError(
        await employee.patch(path, { progress_pct }),
        400,
        'invalid_request',
      );
    }
  });

  it('lets only an admin change the title and the due date', async () => {
    const { employee, path } = await createEmployeeWithTask({
      due_date: '2027-02-09',
    });
    const patch = { title: 'Renamed', due_date: null };
    const { body: ignored } = await employee.patch(path, patch);
    const { body: changed } = await company.admin.patch(`/admin${path}`, patch);
    assert.deepEqual(
      [ignored.title, ignored.due_date],
      ['Count the stock', '2027-02-09'],
    );
    assert.deepEqual([changed.title, changed.due_date], ['Renamed', null]);
  });
});

describe('lists', () => {
  let employee: TestEmployee;

  before(async () => {
    employee = await company.addEmployee();
    await assignTask(employee, {
      title: 'done early',
      due_date: '2027-01-04',
      status: 'done',
    });
    await assignTask(employee, { title: 'undated' });
    await assignTask(employee, {
      title: 'due later',
      due_date: '2027-03-01',
      status: 'blocked',
    });
    await assignTask(employee, {
      title: 'done late',
      due_date: '2027-02-05',
      status: 'done',
    });
    await assignTask(employee, { title: 'overdue', due_date: '2027-02-01' });
  });

  it('pages by due date, with done tasks last', async () => {
    const { body: firstPage } = await employee.get('/tasks?limit=2');
    assert.deepEqual(
      firstPage.items.map((task: Task) => task.title),
      ['overdue', 'due later'],
    );
    assert.deepEqual(
      await listTitles(employee, `/tasks?cursor=${firstPage.next_cursor}`),
      ['undated', 'done late', 'done early'],
    );
  });

  it('filters by status', async () => {
    assert.deepEqual(await listTitles(employee, '/tasks?status=blocked'), [
      'due later',
    ]);
  });

  it("filters the admin's list by employee, status and due date", async () => {
    const query = `employee_id=${employee.id}&status=done&from=2027-02-01&to=2027-02-05`;
    assert.deepEqual(await listTitles(company.admin, `/admin/tasks?${query}`), [
      'done late',
    ]);
  });
});

describe('time logs', () => {
  it('totals logs of 1 to 720 minutes', async () => {
    const { employee, path } = await createEmployeeWithTask();
    await Promise.all(
      [1, 45, 720].map(minutes =>
        employee.post(`${path}/time-logs`, { minutes }),
      ),
    );
    assert.equal((await employee.get(path)).body.logged_minutes, 766);
  });

  it('refuses any other number of minutes', async () => {
    const { employee, path } = await createEmployeeWithTask();
    for (const minutes of [0, 721, 1.5]) {
      assertError(
        await employee.post(`${path}/time-logs`, { minutes }),
        400,
        'invalid_request',
      );
    }
  });

  it('counts a log once when it is sent twice concurrently', async () => {
    const { employee, path } = await createEmployeeWithTask();
    const log = { id: randomUUID(), minutes: 30 };
    const sendLog = () =>
      requireSuccess(employee.post(`${path}/time-logs`, log));
    const [first, second] = await Promise.all([sendLog(), sendLog()]);
    const { body: task } = await employee.get(path);
    assert.deepEqual(second, first);
    assert.deepEqual([task.time_logs, task.logged_minutes], [[first], 30]);
  });
});

describe('comments', () => {
  it('lists both sides oldest first, with their authors', async () => {
    const { employee, path } = await createEmployeeWithTask();
    await employee.post(`${path}/comments`, { body: ' Which aisle? ' });
    await company.admin.post(`/admin${path}/comments`, { body: 'Aisle 4.' });
    const { comments } = await requireSuccess(employee.get(path));
    assert.deepEqual(
      comments.map((comment: TaskComment) => [
        comment.author_role,
        comment.author_id,
        comment.body,
      ]),
      [
        ['employee', employee.id, 'Which aisle?'],
        ['admin', null, 'Aisle 4.'],
      ],
    );
  });

  it('embeds the newest page and a cursor to older comments', async () => {
    const { employee, path } = await createEmployeeWithTask();
    const bodies = Array.from({ length: 52 }, (_, index) => String(index));
    for (const body of bodies) {
      await employee.post(`${path}/comments`, { body });
    }
    const { body: task } = await employee.get(path);
    const { body: olderPage } = await employee.get(
      `${path}/comments?cursor=${task.comments_next_cursor}`,
    );
    const getBody = (comment: TaskComment) => comment.body;
    assert.deepEqual(task.comments.map(getBody), bodies.slice(2));
    assert.deepEqual(olderPage.items.map(getBody), ['1', '0']);
  });

  it('answers a retry with the first comment', async () => {
    const { employee, path } = await createEmployeeWithTask();
    const id = randomUUID();
    const first = await requireSuccess(
      employee.post(`${path}/comments`, { id, body: 'First' }),
    );
    const retry = await employee.post(`${path}/comments`, {
      id,
      body: 'Second',
    });
    assert.deepEqual(retry.body, first);
  });
});

describe('unread tasks', () => {
  it('counts a newly assigned task until it is read', async () => {
    const { employee, path } = await createEmployeeWithTask();
    assert.equal(await countUnreadTasks(employee), 1);
    await employee.post(`${path}/read`);
    assert.equal(await countUnreadTasks(employee), 0);
  });

  it("counts a task again after an admin's comment, not the employee's", async () => {
    const { employee, path } = await createEmployeeWithTask();
    await employee.post(`${path}/read`);
    await employee.post(`${path}/comments`, { body: 'Started.' });
    assert.equal(await countUnreadTasks(employee), 0);
    await company.admin.post(`/admin${path}/comments`, { body: 'Thanks.' });
    assert.equal(await countUnreadTasks(employee), 1);
  });

  it('stays unread for a comment that came after the one that was read', async () => {
    const { employee, path } = await createEmployeeWithTask();
    const { id } = await requireSuccess(
      company.admin.post(`/admin${path}/comments`, { body: 'First' }),
    );
    await company.admin.post(`/admin${path}/comments`, { body: 'Second' });
    await requireSuccess(employee.post(`${path}/read?last_read_id=${id}`));
    assert.equal(await countUnreadTasks(employee), 1);
  });

  it('stays unread for a revision that came after the version that was read', async () => {
    const { employee, task, path } = await createEmployeeWithTask();
    await company.admin.patch(`/admin${path}`, { title: 'Lock the gate' });
    await requireSuccess(employee.post(`${path}/read?version=${task.version}`));
    assert.equal(await countUnreadTasks(employee), 1);
  });

  it('caps the count at 100', async () => {
    const employee = await company.addEmployee();
    await Promise.all(Array.from({ length: 101 }, () => assignTask(employee)));
    assert.equal(await countUnreadTasks(employee), 100);
  });

  it('notifies the employee of an assignment and of a comment', async () => {
    const { employee, task, path } = await createEmployeeWithTask();
    await company.admin.post(`/admin${path}/comments`, { body: 'Any news?' });
    const { items } = await requireSuccess(employee.get('/notifications'));
    assert.deepEqual(
      items.map((item: Notification) => [item.event, item.record_id]),
      [
        ['commented', task.id],
        ['assigned', task.id],
      ],
    );
  });
});

describe('access', () => {
  it("answers 404 on every route of someone else's task", async () => {
    const { employee, path } = await createEmployeeWithTask();
    const log = await requireSuccess(
      employee.post(`${path}/time-logs`, { minutes: 5 }),
    );
    const comment = await requireSuccess(
      employee.post(`${path}/comments`, { body: 'Private' }),
    );
    const colleague = await company.addEmployee();
    const responses = await Promise.all([
      colleague.get(path),
      colleague.patch(path, { status: 'done' }),
      colleague.post(`${path}/read`),
      colleague.get(`${path}/time-logs`),
      colleague.post(`${path}/time-logs`, log),
      colleague.get(`${path}/comments`),
      colleague.post(`${path}/comments`, comment),
    ]);
    responses.forEach(response => assertError(response, 404, 'not_found'));
  });

  it("answers 404 to another company's admin", async () => {
    const { employee, path } = await createEmployeeWithTask();
    const { admin } = await server.createCompany();
    const responses = await Promise.all([
      admin.post('/admin/tasks', {
        employee_id: employee.id,
        title: 'Foreign',
      }),
      admin.get(`/admin${path}`),
      admin.patch(`/admin${path}`, { status: 'done' }),
      admin.get(`/admin${path}/time-logs`),
      admin.get(`/admin${path}/comments`),
      admin.post(`/admin${path}/comments`, { body: 'Foreign' }),
    ]);
    responses.forEach(response => assertError(response, 404, 'not_found'));
  });

  it("refuses the id of someone else's comment without returning it", async () => {
    const owner = await createEmployeeWithTask();
    const { employee, path } = await createEmployeeWithTask();
    const { id } = await requireSuccess(
      owner.employee.post(`${owner.path}/comments`, { body: 'Private' }),
    );
    assertError(
      await employee.post(`${path}/comments`, { id, body: 'Mine' }),
      409,
      'conflict',
    );
  });

  it('allows only the read mark before approval', async () => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    const { id } = await assignTask(joiner);
    const responses = await Promise.all([
      joiner.post(`/tasks/${id}/read`),
      joiner.patch(`/tasks/${id}`, { status: 'done' }),
      joiner.post(`/tasks/${id}/time-logs`, { minutes: 5 }),
      joiner.post(`/tasks/${id}/comments`, { body: 'Hello' }),
    ]);
    assert.deepEqual(
      responses.map(response => response.status),
      [200, 403, 403, 403],
    );
  });
});

describe('reopening a task', () => {
  async function finishTask() {
    const { employee, path } = await createEmployeeWithTask({
      progress_pct: 35,
    });
    const patchTask = (patch: TaskPatch) =>
      requireSuccess(employee.patch(path, patch));
    await patchTask({ status: 'done' });
    return patchTask;
  }

  it('restores its progress, also after a repeated done', async () => {
    const patchTask = await finishTask();
    await patchTask({ status: 'done', progress_pct: 100 });
    assert.equal((await patchTask({ status: 'in_progress' })).progress_pct, 35);
  });

  it('takes the progress that is sent with it', async () => {
    const patchTask = await finishTask();
    const task = await patchTask({ status: 'todo', progress_pct: 0 });
    assert.equal(task.progress_pct, 0);
  });
});

describe('an admin’s change to a done task that was read', () => {
  const cases: [TaskPatch, Notification['event'][]][] = [
    [{ status: 'todo' }, ['reopened']],
    [{ title: 'Count the pallets' }, ['revised']],
    [{ description: 'Both floors' }, ['revised']],
    [{ due_date: '2027-03-01' }, ['revised']],
    [{ title: 'Count the stock', status: 'done' }, []],
  ];
  for (const [patch, expectedEvents] of cases) {
    it(`notifies [${expectedEvents}] for ${JSON.stringify(patch)}`, async () => {
      const { employee, path } = await createEmployeeWithTask({
        status: 'done',
      });
      await requireSuccess(employee.post(`${path}/read`));

      const task = await requireSuccess(
        company.admin.patch(`/admin${path}`, patch),
      );

      const { items } = await requireSuccess(employee.get('/notifications'));
      assert.deepEqual(
        items.map(({ event }: Notification) => event),
        [...expectedEvents, 'assigned'],
      );
      assert.equal(task.unread, expectedEvents.length > 0);
    });
  }
});
