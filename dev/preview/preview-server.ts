import path from 'node:path';
import { context } from 'esbuild';
import express, { type RequestHandler } from 'express';
import {
  listenOnLoopback,
  LOOPBACK_HOSTNAMES,
  type LoopbackServer,
} from '../loopback-server';
import { createBuildOptions } from './build-options';
import {
  PANEL_CONFIG_PATH,
  PANEL_MAIL_PATH,
  type PanelConfig,
  type PanelMail,
} from './panel-api';
import { createStaticRoutes } from './static-routes';

const ENTRY_NAMES = ['app-entry', 'panel-entry'];

interface PreviewOptions {
  port: number;
  config: PanelConfig;
  mails: PanelMail[];
}

/** Keeps a web page from reading the admin key through DNS rebinding. */
const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if (LOOPBACK_HOSTNAMES.includes(request.hostname)) {
    next();
  } else {
    response.status(403).send('Open the preview at localhost.');
  }
};

/** Serves a bundle and its source map, rebuilt for each request. */
async function startBundler(entryName: string) {
  const bundler = await context({
    ...createBuildOptions(entryName),
    sourcemap: true,
  });
  const routes = express
    .Router()
    .get(`/${entryName}.js{.map}`, async (request, response) => {
      const extension = path.extname(request.path);
      const { outputFiles } = await bundler.rebuild();
      const output = outputFiles.find(file => file.path.endsWith(extension));
      response.type(extension).end(output?.contents);
    });
  return { routes, stop: () => bundler.dispose() };
}

export async function startPreviewServer({
  port,
  config,
  mails,
}: PreviewOptions): Promise<LoopbackServer> {
  const bundlers = await Promise.all(ENTRY_NAMES.map(startBundler));
  const app = express()
    .use(requireLoopbackHost)
    .get(PANEL_CONFIG_PATH, (_request, response) => response.json(config))
    .get(PANEL_MAIL_PATH, (_request, response) => response.json(mails))
    .use(createStaticRoutes(() => config.serverUrl))
    .use(bundlers.map(bundler => bundler.routes));
  const server = await listenOnLoopback(app, port);

  return {
    url: server.url,
    async stop() {
      await server.stop();
      await Promise.all(bundlers.map(bundler => bundler.stop()));
    },
  };
}
