// node:http, because fetch costs more than most requests cost the server.
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { gunzipSync } from 'node:zlib';

async function encodeBody(body: unknown) {
  if (body instanceof FormData || body instanceof Blob) {
    const encoded = new Response(body);
    return {
      type: encoded.headers.get('content-type'),
      content: Buffer.from(await encoded.arrayBuffer()),
    };
  }
  return { type: 'application/json', content: JSON.stringify(body) ?? '' };
}

async function readBody(response: IncomingMessage) {
  const { 'content-encoding': encoding, 'content-type': type } =
    response.headers;
  const bytes = Buffer.concat(await response.toArray());
  const content = encoding ? gunzipSync(bytes) : bytes;
  return type?.includes('json') ? JSON.parse(String(content)) : content;
}

/** Sends a `FormData` or `Blob` body as it is, and any other as JSON. */
export async function sendHttpRequest(
  method: string,
  url: URL,
  body?: unknown,
  token?: string,
) {
  const { type, content } = await encodeBody(body);
  const outgoing = request(url, {
    method,
    headers: {
      'accept-encoding': 'gzip',
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type }),
      ...(content.length > 0 && {
        'content-length': Buffer.byteLength(content),
      }),
    },
  });
  // After the headers, the response reports a failure.
  outgoing.on('error', () => {});
  const [response] = await once(outgoing.end(content), 'response');
  return {
    status: response.statusCode as number,
    headers: new Headers(response.headers as Record<string, string>),
    body: await readBody(response),
  };
}
