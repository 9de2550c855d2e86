import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** A reader that takes no byte for this long is disconnected. */
const READER_TIMEOUT_MS = 30_000;

/** The request log has the aborted request, and the server has not failed. */
function ignoreDisconnection(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/** A reset, because an HTTP/1.0 client takes a closed connection for the end of the file. */
export function abortResponse({ socket }: Response): void {
  socket?.resetAndDestroy();
}

export async function sendContent(
  response: Response,
  content: Buffer | Readable,
): Promise<void> {
  response.setTimeout(READER_TIMEOUT_MS, () => {
    // With nothing unsent, it is the content that is slow, and not the reader.
    if (response.socket?.writableLength) {
      abortResponse(response);
    }
  });
  if (Buffer.isBuffer(content)) {
    response.send(content);
  } else {
    content.once('error', () => abortResponse(response));
    await pipeline(content, response).catch(ignoreDisconnection);
  }
}
