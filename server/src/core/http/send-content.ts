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

export async function sendContent(
  response: Response,
  content: Buffer | Readable,
): Promise<void> {
  response.setTimeout(READER_TIMEOUT_MS, () => {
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
