import { inboxAdminEndpoints } from '@muster/domain/inbox/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listInbox } from './service';

export const inboxAdminRoutes = [
  defineRoute(inboxAdminEndpoints.listInbox, ({ context, actor, query }) =>
    listInbox(context, actor, query),
  ),
];
