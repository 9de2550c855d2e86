import {
  REQUEST_ID_HEADER,
  SERVER_TIME_HEADER,
} from '@muster/domain/api/headers';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { Context } from '../context';
import { createNotFoundError } from '../errors';
import { getRouteContext } from './admission';
import { createErrorHandler } from './error-handler';
import { createJobForwarder } from './forward-jobs';
import { createRequestLog } from './request-log';
import type { Route } from './route';
import { createRouteHandler } from './route-handler';

const EXPRESS_METHODS = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

const PREFLIGHT_MAX_AGE_SECONDS = 3600;

/** No response is a web page, and the defaults for pages would add 400 bytes to each. */
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Without `jobPort`, the app runs its jobs itself. */
export function createApp(
  context: Context,
  routes: Route[],
  jobPort?: number,
): Express {
  const { settings, logger, clock } = context;
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');

  if (jobPort) {
    app.use(createJobForwarder(jobPort));
  }
  app.use(createRequestLog(logger));
  app.use(helmet(SECURITY_HEADERS));
  if (settings.ALLOWED_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: settings.ALLOWED_ORIGINS,
        exposedHeaders: [
          REQUEST_ID_HEADER,
          SERVER_TIME_HEADER,
          'content-disposition',
          'retry-after',
        ],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }
  app.use((_request, response, next) => {
    // Android's HTTP client would otherwise cache responses on disk, unencrypted.
    response.setHeader('cache-control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, clock.now());
    next();
  });

  // Only reads answer with enough bytes to repay it.
  const compressResponse = compression();
  for (const route of routes) {
    const { method, path } = route.endpoint;
    const routeContext = getRouteContext(context, route.endpoint);
    app[EXPRESS_METHODS[method]](
      path,
      method === 'GET' ? [compressResponse] : [],
      createRouteHandler(routeContext, route),
    );
  }

  app.use((_request, _response, next) => next(createNotFoundError('route')));
  app.use(createErrorHandler(logger));
  return app;
}
