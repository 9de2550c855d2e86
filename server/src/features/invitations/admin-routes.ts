import { invitationAdminEndpoints } from '@muster/domain/invitations/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listInvitations } from './queries';
import { sendInvitations } from './service';

export const invitationAdminRoutes = defineRoutes(invitationAdminEndpoints, {
  listInvitations: ({ context, actor, query }) =>
    listInvitations(context, actor, query),
  sendInvitations: ({ context, actor, body }) =>
    sendInvitations(context, actor, body.employee_ids, body),
});
