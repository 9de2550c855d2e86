import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { ErrorBody } from '@muster/domain/api/errors';
import axios, { isAxiosError } from 'axios';
import { PANEL_CONFIG_PATH, type PanelConfig } from '../../panel-api';

export type AdminResponse<E extends Endpoint> = E extends { download: object }
  ? Blob
  : EndpointResponse<E>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

const configRequest = axios.get<PanelConfig>(PANEL_CONFIG_PATH);

function describeRefusal({ message, fields = {} }: ErrorBody['error']): string {
  const fieldErrors = Object.entries(fields).map(
    ([name, text]) => `${name}: ${text}`,
  );
  return [message, ...fieldErrors].join('\n');
}

/** Calls an admin route with the demo company's key. */
export async function callAdmin<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<AdminResponse<E>> {
  const { serverUrl, adminKey } = (await configRequest).data;
  const { params, query, body } = input as RequestParts;
  try {
    const response = await axios.request<AdminResponse<E>>({
      method: endpoint.method,
      url: serverUrl + buildPath(endpoint, params),
      headers: { Authorization: `Bearer ${adminKey}` },
      params: query,
      data: body,
      responseType: endpoint.download ? 'blob' : 'json',
    });
    return response.data;
  } catch (error) {
    const refusal =
      isAxiosError<Partial<ErrorBody>>(error) && error.response?.data.error;
    throw refusal ? new Error(describeRefusal(refusal)) : error;
  }
}
