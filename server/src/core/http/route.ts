import type { Readable } from 'node:stream';
import type {
  Endpoint,
  EndpointResponse,
  RequestPart,
} from '@muster/domain/api/endpoint';
import type { z } from 'zod';
import type { ActorRow, AdminActor, EmployeeActor } from '../auth/actors';
import {
  authenticateAdmin,
  authenticateEmployee,
  authorizeEmployee,
  readAccessClaims,
} from '../auth/authenticate';
import type { AccessClaims } from '../auth/tokens';
import type { Context } from '../context';
import type { UploadedFile } from './uploaded-file';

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
} & (E extends { upload: object } ? { file: UploadedFile } : unknown);

type Handler<E extends Endpoint> = (
  request: { context: Context } & CallerByAccess[E['access']] & ParsedInput<E>,
) => Promise<
  E extends { download: object } ? FileResponse : EndpointResponse<E>
>;

export interface Route {
  endpoint: Endpoint;
  /** Runs before the body is read. Its result is merged into the request. */
  identifyCaller(context: Context, bearerToken: string): Promise<object>;
  handleRequest(request: object): Promise<unknown>;
}

async function identifyActor(
  context: Context,
  token: string,
  endpoint: Endpoint,
) {
  switch (endpoint.access) {
    case 'public':
      return {};
    case 'admin':
      return { actor: await authenticateAdmin(context, token) };
    default:
      return { actor: await authenticateEmployee(context, token, endpoint) };
  }
}

/** The handler runs only for a caller and an input that `endpoint` admits. */
function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: Handler<E>,
): Route {
  return {
    endpoint,
    identifyCaller: (context, token) => identifyActor(context, token, endpoint),
    handleRequest,
  };
}

/** Each of `endpoints` needs a handler. Paths are matched in the order of `handlers`. */
export function defineRoutes<
  Endpoints extends Record<keyof Endpoints, Endpoint>,
>(
  endpoints: Endpoints,
  handlers: { [Name in keyof Endpoints]: Handler<Endpoints[Name]> },
): Route[] {
  const names = Object.keys(handlers) as (keyof Endpoints)[];
  return names.map(name => defineRoute(endpoints[name], handlers[name]));
}

/**
 * Saves a database round trip on the busiest routes. `readFacts` embeds
 * `selectEmployeeActor` in the statement that reads what the handler needs, and
 * the handler runs only if that row is of a caller whom `endpoint` admits.
 */
export function defineRouteWithFacts<
  E extends Endpoint,
  Facts extends ActorRow<EmployeeActor>,
  Batch,
>(
  endpoint: E,
  readFacts: (
    request: { context: Context; claims: AccessClaims } & ParsedInput<E>,
  ) => Promise<{ facts: Facts | null | undefined; batch: Batch }>,
  handleBatch: (
    context: Context,
    facts: Facts & EmployeeActor,
    batch: Batch,
  ) => Promise<EndpointResponse<E>>,
): Route {
  return {
    endpoint,
    identifyCaller: async (context, token) => ({
      claims: await readAccessClaims(context, token),
    }),
    async handleRequest(request: Parameters<typeof readFacts>[0]) {
      const { facts, batch } = await readFacts(request);
      const authorizedFacts = authorizeEmployee(
        request.context,
        facts,
        endpoint,
      );
      return handleBatch(request.context, authorizedFacts, batch);
    },
  };
}
