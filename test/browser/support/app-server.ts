import { readFile } from 'node:fs/promises';
import express from 'express';
import {
  listenOnLoopback,
  type LoopbackServer,
} from '../../../dev/loopback-server';
import { PROJECT_ROOT } from '../../../dev/paths';
import { createStaticRoutes } from '../../../dev/preview/static-routes';

/** Serves app.html with a prebuilt bundle in place of a running Metro. */
export async function startAppServer(
  bundlePath: string,
  getServerUrl: () => string,
): Promise<LoopbackServer> {
  const bundle = await readFile(bundlePath);
  const app = express()
    .use(createStaticRoutes(getServerUrl))
    .get('/dev/preview/app-entry.bundle', (_request, response) =>
      response.type('js').end(bundle),
    )
    .get(/^\/assets\/(.+\.png)$/, (request, response) =>
      response.sendFile(String(request.params[0]), { root: PROJECT_ROOT }),
    );
  return listenOnLoopback(app, 0);
}
