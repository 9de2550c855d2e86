import { randomUUID } from 'node:crypto';
import {
  APP_VERSION_HEADER,
  REQUEST_ID_HEADER,
} from '@muster/domain/api/headers';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const MAX_VERSION_LENGTH = 32;

/** Logs the route's pattern and never the URL, credentials or body, which are private. */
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
          app_version: request
            .get(APP_VERSION_HEADER)
            ?.slice(0, MAX_VERSION_LENGTH),
          status: response.headersSent ? response.statusCode : undefined,
          duration_ms: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
