import { promisify } from 'node:util';
import type { Endpoint } from '@muster/domain/api/endpoint';
import express, { type Request, type Response } from 'express';
import { ServiceError, createStorageError } from '../errors';
import { assertKnownFields, parseInput } from '../parse-input';
import { parseMultipartBody, type UploadedFile } from './uploaded-file';

const MAX_JSON_BYTES = 256 * 1024;
/** Leaves room for a bulk `PUT /admin/shifts`. */
const MAX_ADMIN_JSON_BYTES = 8 * 1024 * 1024;

function getMaxBodyBytes({ upload, access }: Endpoint): number {
  return (
    upload?.maxBytes ??
    (access === 'admin' ? MAX_ADMIN_JSON_BYTES : MAX_JSON_BYTES)
  );
}

function createBodyParser(endpoint: Endpoint) {
  const maxBytes = getMaxBodyBytes(endpoint);
  const parseJsonBody = promisify<Request, Response, void>(
    express.json({ limit: maxBytes }),
  );
  return (request: Request, response: Response, directory?: string) =>
    endpoint.upload
      ? parseMultipartBody(request, response, { maxBytes, directory })
      : parseJsonBody(request, response);
}

/** `type` is set by body-parser, `code` by multer, and `syscall` by the file system. */
function toBodyError(
  error: NodeJS.ErrnoException & { type?: string },
  endpoint: Endpoint,
): ServiceError {
  if (error.type === 'entity.too.large' || error.code === 'LIMIT_FILE_SIZE') {
    const subject = endpoint.upload ? 'file' : 'body';
    return new ServiceError(
      413,
      'payload_too_large',
      `The ${subject} exceeds ${getMaxBodyBytes(endpoint)} bytes.`,
    );
  }
  if (error.syscall === 'open' || error.syscall === 'write') {
    return createStorageError(error);
  }
  const expectedFormat = endpoint.upload
    ? 'multipart form data with one file part named "file"'
    : 'a JSON object';
  return new ServiceError(
    400,
    'invalid_request',
    `The body must be ${expectedFormat}.`,
  );
}

function requireFile({ file }: Request): UploadedFile {
  if (!file) {
    throw new ServiceError(
      400,
      'invalid_request',
      'The multipart body has no file part named "file".',
    );
  }
  return file.buffer ?? { path: file.path, length: file.size };
}

/** Returns the function that reads and validates what `endpoint` declares. */
export function createInputReader(endpoint: Endpoint) {
  const { params, query, body, upload } = endpoint;
  const parseBody = createBodyParser(endpoint);

  return async function readInput(
    request: Request,
    response: Response,
    uploadDirectory?: string,
  ) {
    if (body || upload) {
      await parseBody(request, response, uploadDirectory).catch(error => {
        throw toBodyError(error, endpoint);
      });
    }
    const input = {
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body),
      file: upload && requireFile(request),
    };
    // Phones are exempt, because the app and the server are upgraded apart.
    if (endpoint.access === 'admin' && endpoint.method !== 'GET') {
      assertKnownFields(request.query, input.query);
      assertKnownFields(request.body, input.body);
    }
    return input;
  };
}
