import { inboxAdminEndpoints } from '@muster/domain/inbox/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listInbox } from './service';

export const inboxAdminRoutes = defineRoutes(inboxAdminEndpoints, {
  listInbox: ({ context, actor, query }) => listInbox(context, actor, query),
});
