import { pipeline } from 'node:stream/promises';
import { getSuccessStatus } from '@muster/domain/api/endpoint';
import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { createInputReader } from './read-input';
import type { FileResponse, Route } from './route';

function getBearerToken(request: Request): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

async function sendFile(
  response: Response,
  { mime, content, fileName }: FileResponse,
): Promise<void> {
  if (fileName) {
    response.attachment(fileName);
  }
  response.type(mime);
  if (Buffer.isBuffer(content)) {
    response.send(content);
  } else {
    await pipeline(content, response);
  }
}

export function createRouteHandler(
  context: Context,
  route: Route,
): RequestHandler {
  const { endpoint } = route;
  const readInput = createInputReader(endpoint);

  return async (request, response) => {
    const caller = await route.identifyCaller(context, getBearerToken(request));
    const input = await readInput(request, response);
    const result = await route.handleRequest({ context, ...caller, ...input });

    response.status(getSuccessStatus(endpoint));
    if (endpoint.download) {
      await sendFile(response, result as FileResponse);
    } else if (endpoint.response) {
      response.json(result);
    } else {
      response.end();
    }
  };
}
