import type { ErrorBody } from '@muster/domain/api/errors';
import { REQUEST_ID_HEADER } from '@muster/domain/api/headers';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors';
import { ServiceError } from '../errors';
import { abortResponse } from './send-content';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

function toServiceError(cause: unknown): ServiceError {
  if (cause instanceof ServiceError) {
    return cause;
  }
  if (cause instanceof URIError) {
    return new ServiceError(
      400,
      'invalid_request',
      'The path has invalid percent-encoding.',
    );
  }
  if (isDatabaseUnavailable(cause)) {
    return new ServiceError(
      503,
      'service_unavailable',
      'The database is unavailable. Retry shortly.',
      { cause },
    );
  }
  return new ServiceError(
    500,
    'internal_error',
    'The server failed unexpectedly.',
    { cause },
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, cause, options } = toServiceError(error);
    // A refusal under load has no cause, and the request log counts it.
    if (status >= 500 && cause) {
      logger.error(
        { request_id: response.getHeader(REQUEST_ID_HEADER), err: cause },
        code,
      );
    }
    if (response.headersSent) {
      abortResponse(response);
      return;
    }
    if (status === 503 || options.retryAfterSeconds) {
      response.setHeader(
        'retry-after',
        options.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS,
      );
    }
    const body: ErrorBody = {
      error: {
        code,
        message,
        fields: options.fields,
        details: options.details,
      },
    };
    response.status(status).json(body);
  };
}
