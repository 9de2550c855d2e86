import type { Readable } from 'node:stream';
import type {
  Access,
  Endpoint,
  EndpointResponse,
  RequestPart,
} from '@muster/domain/api/endpoint';
import type { z } from 'zod';
import type { AdminActor, EmployeeActor } from '../auth/actors';
import {
  authenticateAdmin,
  authenticateEmployee,
  readAccessClaims,
} from '../auth/authenticate';
import type { AccessClaims } from '../auth/tokens';
import type { Context } from '../context';

export interface FileResponse {
  mime: string;
  content: Buffer | Readable;
  /** Makes the response an attachment. */
  fileName?: string;
}

interface CallerByAccess {
  public: object;
  employee: { actor: EmployeeActor };
  approved_employee: { actor: EmployeeActor };
  admin: { actor: AdminActor };
}

type ParsedInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
} & (E extends { upload: object } ? { file: Buffer } : unknown);

type Handler<E extends Endpoint, Caller> = (
  request: { context: Context } & Caller & ParsedInput<E>,
) => Promise<
  E extends { download: object } ? FileResponse : EndpointResponse<E>
>;

export interface Route {
  endpoint: Endpoint;
  /** Runs before the body is read. Its result is merged into the request. */
  identifyCaller(context: Context, bearerToken: string): Promise<object>;
  handleRequest(request: object): Promise<unknown>;
}

async function identifyActor(context: Context, token: string, access: Access) {
  switch (access) {
    case 'public':
      return {};
    case 'admin':
      return { actor: await authenticateAdmin(context, token) };
    default:
      return { actor: await authenticateEmployee(context, token, access) };
  }
}

/** The handler runs only for a caller and an input that `endpoint` admits. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: Handler<E, CallerByAccess[E['access']]>,
): Route {
  return {
    endpoint,
    identifyCaller: (context, token) =>
      identifyActor(context, token, endpoint.access),
    handleRequest,
  };
}

/**
 * Saves a database round trip on the busiest routes. The handler gets only the
 * token's verified `claims`: its first query must embed `selectEmployeeActor`,
 * and it must pass that row to `authorizeEmployee`.
 */
export function defineSelfAuthorizingRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: Handler<E, { claims: AccessClaims }>,
): Route {
  return {
    endpoint,
    identifyCaller: async (context, token) => ({
      claims: await readAccessClaims(context, token),
    }),
    handleRequest,
  };
}
