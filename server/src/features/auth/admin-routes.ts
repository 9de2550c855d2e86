import { sessionAdminEndpoints as endpoints } from '@muster/domain/sessions/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { runWrite } from '../../core/writes/run-write';
import { issueActivationCode } from './activation-service';
import { listSessions, revokeSession } from './session-lifecycle';

export const authAdminRoutes = [
  defineRoute(
    endpoints.listEmployeeSessions,
    ({ context, actor, params, query }) =>
      listSessions(context, actor, params.id, query),
  ),
  defineRoute(endpoints.deleteEmployeeSession, ({ context, actor, params }) =>
    revokeSession(context, actor, params.id),
  ),
  defineRoute(
    endpoints.issueActivationCode,
    ({ context, actor, params, body }) =>
      runWrite(context, actor, write =>
        issueActivationCode(write, params.id, body),
      ),
  ),
];
