import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { z } from 'zod';
import type { Files, StoredFile } from '../../device/files';
import type { TokenManager } from '../auth/token-manager';
import { ApiError } from './api-error';
import {
  buildAuthHeaders,
  toNetworkError,
  type RequestParts,
  type Transport,
} from './transport';

/** Allows 10 MB at about 0.5 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

/** `fraction` runs from 0 to 1. */
type ProgressListener = (fraction: number) => void;

/** Calls endpoints as the signed-in employee. Rejects with an `ApiError`. */
export function createHttpClient(
  transport: Transport,
  tokens: TokenManager,
  files: Files,
) {
  function request<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const parts = input as RequestParts;
    if (endpoint.access === 'public') {
      return transport.sendRequest(endpoint, parts);
    }
    return tokens.runAuthorized(accessToken =>
      transport.sendRequest(endpoint, parts, {
        headers: buildAuthHeaders(accessToken),
      }),
    );
  }

  function upload<E extends Endpoint & { body: z.ZodObject; upload: object }>(
    endpoint: E,
    body: z.input<E['body']>,
    file: StoredFile,
    onProgress?: ProgressListener,
  ): Promise<EndpointResponse<E>> {
    return tokens.runAuthorized(accessToken => {
      const form = new FormData();
      Object.entries(body).forEach(([name, value]) =>
        form.append(name, String(value)),
      );
      files.appendToForm(form, 'file', file);
      return transport.sendRequest(
        endpoint,
        { body: form },
        {
          headers: {
            ...buildAuthHeaders(accessToken),
            'Content-Type': 'multipart/form-data',
          },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress:
            onProgress && (event => onProgress(event.progress ?? 0)),
        },
      );
    });
  }

  /** Writes the response to `path`, which belongs under `CACHE_DIRECTORY`. */
  function download<E extends Endpoint & { download: object }>(
    endpoint: E,
    input: EndpointInput<E>,
    path: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const url = transport.buildUrl(endpoint, input as RequestParts);
    const employeeId = tokens.getEmployeeId();
    return tokens.runAuthorized(async accessToken => {
      const { status } = await files
        .downloadFile({
          url,
          headers: {
            ...transport.commonHeaders,
            ...buildAuthHeaders(accessToken),
          },
          path,
          onProgress,
        })
        .catch(error => Promise.reject(toNetworkError(error)));
      if (tokens.getEmployeeId() !== employeeId) {
        // The file arrived after the sign-out had emptied the cache directory.
        await files.deletePath(path);
      }
      if (status !== 200) {
        throw new ApiError({
          code: status === 404 ? 'not_found' : 'download_failed',
          message: `The download of ${endpoint.path} ended with status ${status}.`,
          status,
        });
      }
    });
  }

  return { request, upload, download };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
