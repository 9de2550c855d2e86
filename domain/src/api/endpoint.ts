import type { z } from 'zod';
import type { Entity } from '../changes/schemas';

/**
 * `employee` admits any signed-in employee; `approved_employee` answers 403
 * until onboarding is approved; `admin` takes an admin key.
 */
export type Access = 'public' | 'employee' | 'approved_employee' | 'admin';

/**
 * The one declaration of an HTTP route. The server validates against it, the
 * app's client takes its types from it, and the OpenAPI file is built from it.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name` and described by `params`. */
  path: string;
  summary: string;
  access: Access;
  /** Without this, an employee past their `left_on` gets a 403. */
  admitsLeavers?: true;
  /** A change to one of these entities outdates the app's cached response. */
  reads?: readonly Entity[];
  /** After this write, the app refreshes what `reads` one of these entities. */
  changes?: readonly Entity[];
  /** The list field of the record `params.id` that gains the created record. */
  embeddedIn?: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `upload`, the text fields of the multipart body. */
  body?: z.ZodType;
  /** Makes the body multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** The JSON response. Omitted for an empty response or a `download`. */
  response?: z.ZodType;
  /** Makes the response a file. */
  download?: { mimeTypes: readonly string[] };
  /** Defaults to 200, or to 204 when there is no response body. */
  status?: 200 | 201 | 202;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type AdminEndpoint = Omit<Endpoint, 'access'> & { path: `/admin/${string}` };

export function defineAdminEndpoint<const E extends AdminEndpoint>(
  endpoint: E,
) {
  return { ...endpoint, access: 'admin' as const };
}

/** The admin's counterpart of an employee's `endpoint`, at the same path under `/admin`. */
export function toAdminEndpoint<E extends Endpoint>(endpoint: E) {
  const declaration: Omit<E, 'path' | 'access'> = endpoint;
  const path = `/admin${endpoint.path}`;
  return { ...declaration, path, access: 'admin' as const };
}

export type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: only the parts that `E` declares. */
export type EndpointInput<E extends Endpoint> = {
  -readonly [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {
  response: z.ZodType;
}
  ? z.output<E['response']>
  : void;

export function getSuccessStatus(endpoint: Endpoint): number {
  return (
    endpoint.status ?? (endpoint.response || endpoint.download ? 200 : 204)
  );
}

/** Substitutes `params` for the `:name` segments of the endpoint's path. */
export function buildPath(
  endpoint: Endpoint,
  params: Record<string, unknown> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
