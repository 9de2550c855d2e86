import { taskAdminEndpoints } from '@muster/domain/tasks/admin-endpoints';
import type { Task } from '@muster/domain/tasks/schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { MessageLog } from './parts/MessageLog';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

const { createComment, createTask, getTask, listTasks } = taskAdminEndpoints;

function TaskDetails({ task }: { task: Task }) {
  const { data } = useAdminQuery(getTask, { params: { id: task.id } });
  return (
    <>
      <p>
        {task.progress_pct}% · {task.logged_minutes} min logged
        {task.due_date && ` · due ${task.due_date}`}
      </p>
      <MessageLog messages={data?.comments} />
    </>
  );
}

function describeTask(task: Task): RecordRowProps {
  const params = { id: task.id };
  return {
    title: task.title,
    employeeId: task.employee_id,
    status: task.status,
    details: <TaskDetails task={task} />,
    noteLabel: 'Comment',
    actions: [
      {
        label: 'Send',
        runAction: (text = '') =>
          callAdmin(createComment, { params, body: { body: text } }),
      },
    ],
  };
}

export function TasksDesk() {
  const employeeNames = useEmployeeNames();
  const query = useAdminQuery(listTasks, { query: { limit: 20 } });
  return (
    <>
      <DeskForm
        title="New task"
        fields={{
          employee_id: { label: 'Employee', options: employeeNames },
          title: { label: 'Title' },
          description: {
            label: 'Description',
            type: 'textarea',
            isOptional: true,
          },
          due_date: { label: 'Due date', type: 'date', isOptional: true },
        }}
        submitLabel="Assign"
        onSubmit={values =>
          callAdmin(createTask, {
            body: { ...values, due_date: values.due_date || null },
          })
        }
      />
      <RecordList
        title="Newest tasks"
        query={query}
        emptyText="No tasks."
        describeRecord={describeTask}
      />
    </>
  );
}
