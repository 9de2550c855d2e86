import { sessionAdminEndpoints } from '@muster/domain/sessions/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { runWrite } from '../../core/writes/run-write';
import { issueActivationCode } from './activation-service';
import { listSessions, revokeSession } from './session-lifecycle';

export const authAdminRoutes = defineRoutes(sessionAdminEndpoints, {
  listEmployeeSessions: ({ context, actor, params, query }) =>
    listSessions(context, actor, params.id, query),
  deleteEmployeeSession: ({ context, actor, params }) =>
    revokeSession(context, actor, params.id),
  issueActivationCode: ({ context, actor, params, body }) =>
    runWrite(context, actor, write =>
      issueActivationCode(write, params.id, body),
    ),
});
