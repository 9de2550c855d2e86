import express, { type RequestHandler } from 'express';
import { createConnectMiddleware, loadConfig } from 'metro';
import {
  listenOnLoopback,
  LOOPBACK_HOSTNAMES,
  type LoopbackServer,
} from '../loopback-server';
import { WEB_METRO_CONFIG_PATH } from '../paths';
import {
  PANEL_CONFIG_PATH,
  PANEL_MAIL_PATH,
  type PanelConfig,
  type PanelMail,
} from './panel-api';
import { createStaticRoutes } from './static-routes';

const BUNDLE_NAMES = ['app-entry', 'panel-entry'];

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

async function startWebMetro() {
  const config = await loadConfig({ config: WEB_METRO_CONFIG_PATH });
  return createConnectMiddleware(
    {
      ...config,
      reporter: {
        update(event) {
          if (event.type === 'bundling_error') {
            console.error(
              `The preview failed to build:\n${event.error.message}`,
            );
          }
        },
      },
    },
    { waitForBundler: true },
  );
}

export async function startPreviewServer({
  port,
  config,
  mails,
}: PreviewOptions): Promise<LoopbackServer> {
  const metro = await startWebMetro();
  const app = express()
    .use(requireLoopbackHost)
    .get(PANEL_CONFIG_PATH, (_request, response) => response.json(config))
    .get(PANEL_MAIL_PATH, (_request, response) => response.json(mails))
    .use(createStaticRoutes(() => config.serverUrl))
    .use(metro.middleware);
  const server = await listenOnLoopback(app, port);

  return {
    url: server.url,
    async stop() {
      await server.stop();
      await metro.end();
    },
  };
}

/** Metro builds on request; this spares the first page load the wait. */
export async function prebuildPreview(previewUrl: string): Promise<void> {
  for (const name of BUNDLE_NAMES) {
    const response = await fetch(
      `${previewUrl}/dev/preview/${name}.bundle?platform=web&dev=true`,
    );
    await response.arrayBuffer();
  }
}
