import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { sendToServer, startHttpProxy } from './http-proxy';

/**
 * `drop_response` lets the server commit first. A `late_request` fails, and
 * reaches the server on `deliverLateRequests`. A function runs between the
 * server's response and its delivery, which it delays until it resolves.
 */
type Fault =
  | 'drop_request'
  | 'drop_response'
  | 'late_request'
  | 'captive_portal'
  | (() => Promise<unknown>);

/** The path of a fault that applies to every request and socket. */
export const ANY_PATH = '*';

/** The network between one test phone and the server at `serverUrl`. */
export async function startFaultProxy(serverUrl: string) {
  const faults = new Map<string, { fault: Fault; remainingCount: number }>();
  const forwardedRequests: { path: string; body: Buffer }[] = [];
  const lateRequests: { request: IncomingMessage; body: Buffer }[] = [];

  function takeFault(path: string): Fault | undefined {
    const entry = [faults.get(ANY_PATH), faults.get(path)].find(
      candidate => candidate?.remainingCount,
    );
    if (entry) {
      entry.remainingCount -= 1;
    }
    return entry?.fault;
  }

  async function forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(request.url ?? '', serverUrl);
    const fault = takeFault(url.pathname);
    const body = await buffer(request);
    if (fault === 'captive_portal') {
      response.writeHead(200, { 'content-type': 'application/json' }).end('{}');
      return;
    }
    if (fault === 'late_request') {
      lateRequests.push({ request, body });
    }
    if (fault === 'drop_request' || fault === 'late_request') {
      response.destroy();
      return;
    }

    forwardedRequests.push({ path: url.pathname, body });
    const reply = await sendToServer(serverUrl, request, body);
    if (fault === 'drop_response') {
      response.destroy();
      return;
    }
    await fault?.();
    response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  const proxy = await startHttpProxy({
    forwardRequest,
    routeSocket: path => (takeFault(path) ? undefined : serverUrl),
  });

  return {
    ...proxy,
    forwardedRequests,
    listPaths: () => forwardedRequests.map(request => request.path),
    listRequests: (path: string) =>
      forwardedRequests.filter(request => request.path === path),
    /** Applies `fault` to the next `requestCount` requests for `path`. */
    injectFault(path: string, fault: Fault, requestCount = Infinity): void {
      faults.set(path, { fault, remainingCount: requestCount });
    },
    hasLateRequests: () => lateRequests.length > 0,
    async deliverLateRequests(): Promise<void> {
      for (const { request, body } of lateRequests.splice(0)) {
        await sendToServer(serverUrl, request, body);
      }
    },
    removeFault: (path: string) => faults.delete(path),
  };
}
