import { pipeline } from 'node:stream/promises';
import { getSuccessStatus } from '@muster/domain/api/endpoint';
import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { assertCapacity } from './admission';
import { createInputReader } from './read-input';
import type { FileResponse, Route } from './route';
import { runWithUploadSpace } from './uploaded-file';

/** A reader that takes no byte for this long is disconnected. */
const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

function getBearerToken(request: Request): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

/** The request log has the aborted request, and the server has not failed. */
function ignoreDisconnection(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

async function sendFile(
  response: Response,
  { mime, content, fileName }: FileResponse,
): Promise<void> {
  if (fileName) {
    response.attachment(fileName);
  }
  response.type(mime);
  response.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS, () => {
    // With nothing unsent, it is the content that is slow, and not the reader.
    if (response.socket?.writableLength) {
      response.destroy();
    }
  });
  if (Buffer.isBuffer(content)) {
    response.send(content);
  } else {
    await pipeline(content, response).catch(ignoreDisconnection);
  }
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
