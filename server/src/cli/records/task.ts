import { type TaskStatus } from '@muster/domain/tasks/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { commentTable } from '../../features/tasks/activity-queries';
import { createAdminComment } from '../../features/tasks/activity-service';
import { getTaskDetail } from '../../features/tasks/service';
import { taskSource } from '../../features/inbox/sources/task';
import type { RecordKind } from './record-kind';

export const taskKind: RecordKind<TaskStatus> = {
  ...taskSource,

  async getDetail({ context, actor }, id) {
    const task = await getTaskDetail(context.db, actor, id);
    const comments = await collectPages(page =>
      commentTable.getPage(context.db, actor, id, page),
    );
    return {
      record: task,
      fields: {
        Status: `${task.status}, ${task.progress_pct}%`,
        Title: task.title,
        Description: task.description,
        Due: task.due_date,
        Logged: `${task.logged_minutes} min`,
      },
      messages: comments.toReversed(),
    };
  },

  saveReply: ({ context, actor }, id, body) =>
    createAdminComment(context, actor, id, body),
};
