import type { Endpoint } from '@muster/domain/api/endpoint';
import type { TestClient, TestResponse } from '../test-client';
import type { TestEmployee } from '../test-company';
import type { SampleScenario } from './sample-scenario';

export interface SampleRequest {
  endpoint: Endpoint;
  /** The employee whose records the request concerns. */
  employee: TestEmployee;
  /** Path segments, already percent-encoded. */
  params: Record<string, string>;
  /** A list is sent as a repeated parameter. */
  query: Record<string, unknown>;
  /** A Blob is sent as it is. */
  body?: unknown;
  file?: Buffer;
}

/** Sends the sample of a route, such as `POST /tickets`, and returns the response body. */
export type SampleSender = (routeName: string) => Promise<TestResponse['body']>;

/** By route name. Each call prepares the state in which its request succeeds. */
export type SampleBuilders = Record<
  string,
  (
    scenario: SampleScenario,
    sendSample: SampleSender,
  ) => Partial<SampleRequest> | Promise<Partial<SampleRequest>>
>;

function listTextFields(fields: object): [string, string][] {
  return Object.entries(fields).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(item => item !== undefined)
      .map((item): [string, string] => [
        name,
        typeof item === 'string' ? item : JSON.stringify(item),
      ]),
  );
}

export function formatUrl({ endpoint, params, query }: SampleRequest): string {
  const path = endpoint.path.replace(
    /:(\w+)/g,
    (segment, name) => params[name] ?? segment,
  );
  const search = new URLSearchParams(listTextFields(query)).toString();
  return search ? `${path}?${search}` : path;
}

function encodeBody({ body, file }: SampleRequest): unknown {
  if (!file || body instanceof Blob) {
    return body;
  }
  const form = new FormData();
  for (const [name, value] of listTextFields(body ?? {})) {
    form.append(name, value);
  }
  form.append('file', new Blob([Buffer.from(file)]), 'upload');
  return form;
}

export function sendRequestAs(client: TestClient, request: SampleRequest) {
  const { method } = request.endpoint;
  return client.sendRequest(method, formatUrl(request), encodeBody(request));
}
