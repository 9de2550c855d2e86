import { getSuccessStatus } from '@muster/domain/api/endpoint';
import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { assertCapacity } from './admission';
import { createInputReader } from './read-input';
import type { FileResponse, Route } from './route';
import { sendContent } from './send-content';
import { runWithUploadSpace } from './uploaded-file';

function getBearerToken(request: Request): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

function sendFile(
  response: Response,
  { mime, content, fileName }: FileResponse,
): Promise<void> {
  if (fileName) {
    response.attachment(fileName);
  }
  response.type(mime);
  return sendContent(response, content);
}

export function createRouteHandler(
  context: Context,
  route: Route,
): RequestHandler {
  const { endpoint } = route;
  const readInput = createInputReader(endpoint);

  return async (request, response) => {
    assertCapacity(context);
    const caller = await route.identifyCaller(context, getBearerToken(request));
    async function getResult(uploadDirectory?: string) {
      const input = await readInput(request, response, uploadDirectory);
      return route.handleRequest({ context, ...caller, ...input });
    }
    const result = await (endpoint.upload
      ? runWithUploadSpace(request, getResult)
      : getResult());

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
