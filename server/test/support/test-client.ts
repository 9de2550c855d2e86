import { sendHttpRequest } from './http-request';
import { assertResponseContract } from './response-contract';

export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: ReturnType<typeof JSON.parse>;
}

export type TestClient = ReturnType<typeof createTestClient>;

/** Calls the real API. Every response is checked against its endpoint's schema. */
export function createTestClient(serverUrl: string, getToken?: () => string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse> {
    const url = new URL(path, serverUrl);
    const result = await sendHttpRequest(method, url, body, getToken?.());
    assertResponseContract(method, url.pathname, result);
    return result;
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
    upload(
      path: string,
      file: Buffer | string,
      fields: Record<string, string> = {},
    ) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      form.append('file', new Blob([Buffer.from(file)]), 'upload');
      return sendRequest('POST', path, form);
    },
  };
}

/** Returns the body of a request that a test needs to succeed. */
export async function requireSuccess(request: Promise<TestResponse>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
