import { build } from 'esbuild';
import express from 'express';
import {
  listenOnLoopback,
  type LoopbackServer,
} from '../../../dev/loopback-server';
import { createBuildOptions } from '../../../dev/preview/build-options';
import { createStaticRoutes } from '../../../dev/preview/static-routes';

/** A page of the app's origin on which the app does not run. */
export const BLANK_PAGE_PATH = '/blank.html';

const { outputFiles } = await build(createBuildOptions('app-entry'));
const bundle = Buffer.concat(outputFiles.map(file => file.contents));

/** Serves app.html with the source as it was when this process started. */
export function startAppServer(
  getServerUrl: () => string,
): Promise<LoopbackServer> {
  const app = express()
    .use((_request, response, next) => {
      response.set('Cache-Control', 'max-age=86400');
      next();
    })
    .use(createStaticRoutes(getServerUrl))
    .get('/app-entry.js', (_request, response) =>
      response.type('js').end(bundle),
    )
    .get(BLANK_PAGE_PATH, (_request, response) =>
      response.send('<!doctype html><link rel="icon" href="data:," />'),
    );
  return listenOnLoopback(app, 0);
}
