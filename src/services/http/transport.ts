import {
  buildPath,
  type Endpoint,
  type EndpointResponse,
} from '@muster/domain/api/endpoint';
import { errorBodySchema } from '@muster/domain/api/errors';
import {
  APP_VERSION_HEADER,
  REQUEST_ID_HEADER,
  SERVER_TIME_HEADER,
} from '@muster/domain/api/headers';
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ClockReading } from '../../device/clock';
import type { Device } from '../../device/device';
import type { CorrectedClock } from '../clock/corrected-clock';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

/** An `EndpointInput` whose endpoint is not known statically. */
export interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export function toNetworkError(error: unknown, isTimeout = false): ApiError {
  return new ApiError({
    code: isTimeout ? 'network_timeout' : 'network_unreachable',
    message: String(error),
  });
}

function toResponseError({ data, headers, status }: AxiosResponse): ApiError {
  const error = errorBodySchema.safeParse(data).data?.error ?? {
    code: 'unexpected_response',
    message: `The response with status ${status} has no error body.`,
  };
  return new ApiError({
    ...error,
    status,
    requestId: headers[REQUEST_ID_HEADER],
    retryAfterMs: Number(headers['retry-after']) * 1000 || 0,
  });
}

export function buildAuthHeaders(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` };
}

/** The app's one axios instance. It knows nothing of sessions. */
export function createTransport(device: Device, clock: CorrectedClock) {
  const abortController = new AbortController();
  const commonHeaders = { [APP_VERSION_HEADER]: device.system.appVersion };
  const client = axios.create({
    baseURL: device.serverUrl,
    headers: commonHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    signal: abortController.signal,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    validateStatus: null,
  });

  /**
   * Android reports an expired timeout like any other failure, and stops
   * JavaScript's timers in the background, so the elapsed time decides.
   */
  function hasTimedOut(error: unknown, requestedAt: ClockReading): boolean {
    if (!axios.isAxiosError(error)) {
      return false;
    }
    const elapsedMs =
      device.clock.takeReading().uptimeMs - requestedAt.uptimeMs;
    const timeoutMs = error.config?.timeout ?? REQUEST_TIMEOUT_MS;
    return error.code === AxiosError.ETIMEDOUT || elapsedMs >= timeoutMs;
  }

  async function sendRequest<E extends Endpoint>(
    endpoint: E,
    { params, query, body }: RequestParts,
    config?: AxiosRequestConfig,
  ): Promise<EndpointResponse<E>> {
    const requestedAt = device.clock.takeReading();
    const response = await client
      .request({
        method: endpoint.method,
        url: buildPath(endpoint, params),
        params: query,
        data: body,
        ...config,
      })
      .catch(error =>
        Promise.reject(toNetworkError(error, hasTimedOut(error, requestedAt))),
      );

    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTime) {
      // A captive portal or a proxy answered, so the status means nothing.
      throw toNetworkError(`The response has no ${SERVER_TIME_HEADER} header.`);
    }
    clock.recordServerTime(serverTime, requestedAt);
    if (response.status >= 300) {
      throw toResponseError(response);
    }
    return response.data;
  }

  return {
    commonHeaders,
    sendRequest,
    buildUrl: (endpoint: Endpoint, { params, query }: RequestParts) =>
      client.getUri({ url: buildPath(endpoint, params), params: query }),
    /** Aborts the requests in flight and fails every later one. */
    close: () => abortController.abort(),
  };
}

export type Transport = ReturnType<typeof createTransport>;
