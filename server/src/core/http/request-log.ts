import { randomUUID } from 'node:crypto';
import { REQUEST_ID_HEADER } from '@muster/domain/api/headers';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, headers or body, which are private. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      logger.info(
        {
          request_id: requestId,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          duration_ms: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
