import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { type Router } from 'express';
import { PROJECT_ROOT } from '../paths';

/** Serves everything that app.html loads, apart from Metro's output. */
export function createStaticRoutes(getServerUrl: () => string): Router {
  const unpdfDirectory = path.dirname(
    fileURLToPath(import.meta.resolve('unpdf')),
  );
  return express
    .Router()
    .get('/server-url', (_request, response) =>
      response.type('text').send(getServerUrl()),
    )
    .use(express.static(path.join(import.meta.dirname, 'public')))
    .use('/fonts', express.static(path.join(PROJECT_ROOT, 'assets/fonts')))
    .use('/unpdf', express.static(unpdfDirectory));
}
