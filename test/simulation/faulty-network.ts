import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS } from '@muster/domain/time/calendar';
import { sendToServer, startHttpProxy } from '../stand-ins/http-proxy';
import { SERVER_COUNT, type Cluster } from './cluster';
import type { Random } from './random';
import { createUploadLog } from './upload-log';

const FAULT_PROBABILITY = 0.04;
const MAX_DELAY_MS = 400;

interface NetworkOptions {
  cluster: Cluster;
  random: Random;
  isOnline(): boolean;
  shouldInjectFault(name: string, probability: number): boolean;
  /** Called at each moment of a request at which the app can be killed. */
  onStep(step: string): void;
}

/** One phone's network and load balancer. Each request goes to a random server. */
export async function startFaultyNetwork(options: NetworkOptions) {
  const { cluster, random, isOnline, onStep } = options;
  const internalErrorPaths: string[] = [];
  const uploadLog = createUploadLog();
  const shouldInject = (name: string) =>
    options.shouldInjectFault(name, FAULT_PROBABILITY);
  const chooseServerUrl = () =>
    cluster.getServerUrl(random.drawInteger(SERVER_COUNT));
  const delayRandomly = () => delay(random.drawInteger(MAX_DELAY_MS));

  /** Returns the header with the same session's token, as issued an hour ago. */
  function expireToken(authorization: string): string {
    const { tokens } = cluster.context;
    const issuedAt = Date.now() - HOUR_MS;
    const token = authorization.replace('Bearer ', '');
    const claims = tokens.verifyAccessToken(token, issuedAt);
    return `Bearer ${tokens.signAccessToken(claims, issuedAt)}`;
  }

  async function sendRequest(request: IncomingMessage, body: Buffer) {
    const reply = await sendToServer(chooseServerUrl(), request, body);
    if (reply.status === 500) {
      internalErrorPaths.push(String(request.url));
    }
    if (reply.status === 200 && request.url?.endsWith('/batch')) {
      uploadLog.addAnsweredBatch(body);
    }
    return reply;
  }

  async function repeatRequest(request: IncomingMessage, body: Buffer) {
    // Without a delay, the copy races with the original.
    if (random.drawBoolean(0.5)) {
      await delayRandomly();
    }
    await Promise.allSettled([sendRequest(request, body)]);
  }

  async function forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { headers, url = '' } = request;
    const [path] = url.split('?');
    const body = await buffer(request);
    if (!isOnline() || shouldInject('request dropped')) {
      response.destroy();
      return;
    }
    if (headers.authorization && shouldInject('token expired')) {
      headers.authorization = expireToken(headers.authorization);
    }
    if (shouldInject('socket dropped')) {
      proxy.dropSockets();
    }
    if (shouldInject('request repeated')) {
      void repeatRequest(request, body);
    }
    onStep(`request to ${path}`);
    if (shouldInject('request delayed')) {
      await delayRandomly();
    }

    const reply = await sendRequest(request, body);
    if (shouldInject('reply dropped')) {
      response.destroy();
      return;
    }
    if (shouldInject('reply delayed')) {
      await delayRandomly();
    }
    onStep(`reply from ${path}`);
    response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  const proxy = await startHttpProxy({
    forwardRequest,
    routeSocket: () => (isOnline() ? chooseServerUrl() : undefined),
  });
  return { ...proxy, internalErrorPaths, uploadLog };
}
