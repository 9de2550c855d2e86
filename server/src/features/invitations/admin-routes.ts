import { invitationAdminEndpoints as endpoints } from '@muster/domain/invitations/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listInvitations } from './queries';
import { sendInvitations } from './service';

export const invitationAdminRoutes = [
  defineRoute(endpoints.listInvitations, ({ context, actor, query }) =>
    listInvitations(context, actor, query),
  ),
  defineRoute(endpoints.sendInvitations, ({ context, actor, body }) =>
    sendInvitations(context, actor, body.employee_ids, body),
  ),
];
