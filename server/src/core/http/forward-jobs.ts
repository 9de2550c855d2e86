import { once } from 'node:events';
import { Agent, request as sendRequest, type IncomingMessage } from 'node:http';
import { Transform } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { authEndpoints } from '@muster/domain/auth/endpoints';
import type { Request, RequestHandler, Response } from 'express';
import pLimit from 'p-limit';
import { abortResponse, sendContent } from './send-content';
import { isLargeUpload } from './uploaded-file';

export const JOB_SERVER_HOST = '127.0.0.1';

/** Below the job server's own timeout, so that no request meets a closing connection. */
const IDLE_TIMEOUT_MS = 60_000;
/** 100 Mbit/s. */
const MAX_BYTES_PER_MS = 12_500;
/** These describe the connection to the job server, and not the client's. */
const CONNECTION_HEADERS = ['connection', 'keep-alive', 'transfer-encoding'];

/** Shared by all the requests that this process forwards. */
let nextChunkTime = 0;

function isJobRequest(request: Request): boolean {
  const path = request.path.toLowerCase();
  return (
    path.startsWith('/admin/') ||
    path.startsWith(authEndpoints.requestCode.path) ||
    isLargeUpload(request)
  );
}

/** On a fast network, uploads would otherwise fill the event loop and the disk's queue. */
function createThrottle(): Transform {
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const now = performance.now();
      nextChunkTime =
        Math.max(nextChunkTime, now) + chunk.length / MAX_BYTES_PER_MS;
      this.push(chunk);
      setTimeout(callback, nextChunkTime - now);
    },
  });
}

function relayAnswer(answer: IncomingMessage, response: Response) {
  response.status(Number(answer.statusCode));
  for (const [name, value = ''] of Object.entries(answer.headers)) {
    if (!CONNECTION_HEADERS.includes(name)) {
      response.setHeader(name, value);
    }
  }
  return sendContent(response, answer);
}

/**
 * Passes admin requests, requests for a sign-in code and large uploads, unread,
 * to the job server on `port`, which authenticates, logs and answers them.
 */
export function createJobForwarder(port: number): RequestHandler {
  const agent = new Agent({ keepAlive: true, timeout: IDLE_TIMEOUT_MS });
  const runInOrder = pLimit(1);

  return async (request, response, next) => {
    if (!isJobRequest(request)) {
      return next();
    }
    // One for each turn of the event loop, so that punches pass a burst of them.
    await runInOrder(() => yieldToEventLoop());
    if (request.destroyed) {
      return;
    }
    const forwarded = sendRequest({
      agent,
      host: JOB_SERVER_HOST,
      port,
      method: request.method,
      path: request.url,
      headers: { ...request.headers, connection: 'keep-alive' },
    });
    // Either side sees the other's failure as it would without the forwarding.
    const disconnectClient = () => abortResponse(response);
    forwarded.on('error', disconnectClient);
    response.once('close', () => {
      forwarded.destroy();
      // A refusal can precede the end of the body, which the client is still sending.
      request.unpipe().resume();
    });

    request.pipe(createThrottle()).pipe(forwarded);
    once(forwarded, 'response')
      .then(([answer]) => relayAnswer(answer, response))
      .catch(disconnectClient);
  };
}
