import {
  getSuccessStatus,
  type Access,
  type Endpoint,
} from '@muster/domain/api/endpoint';
import { errorBodySchema } from '@muster/domain/api/errors';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import packageManifest from '../package.json';
import { routeTable } from '../src/route-table';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  employee: [{ accessToken: [] }],
  approved_employee: [{ accessToken: [] }],
  admin: [{ adminKey: [] }],
};

const fileSchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, upload }: Endpoint) {
  if (upload) {
    const textFields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({ ...textFields, file: fileSchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeResponseContent({ response, download }: Endpoint) {
  if (download) {
    return Object.fromEntries(
      download.mimeTypes.map(mime => [mime, { schema: fileSchema }]),
    );
  }
  return response && { 'application/json': { schema: response } };
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  return {
    summary: endpoint.summary,
    description:
      endpoint.access === 'approved_employee'
        ? 'Answers 403 until onboarding is approved.'
        : undefined,
    tags: [endpoint.access === 'admin' ? 'Admin' : 'Employee'],
    security: SECURITY_BY_ACCESS[endpoint.access],
    requestParams: {
      ...(endpoint.params && { path: endpoint.params }),
      ...(endpoint.query && { query: endpoint.query }),
    },
    requestBody: describeRequestBody(endpoint),
    responses: {
      [getSuccessStatus(endpoint)]: {
        description: 'Success',
        content: describeResponseContent(endpoint),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const { endpoint } of routeTable) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(endpoint),
    };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Muster', version: packageManifest.version },
    paths,
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        adminKey: { type: 'http', scheme: 'bearer' },
      },
      responses: {
        Error: {
          description: 'Error',
          content: { 'application/json': { schema: errorBodySchema } },
        },
      },
    },
  });
}
