import { inspect } from 'node:util';
import fc from 'fast-check';
import type { z } from 'zod';
import { SAMPLE_PDF, createEnormousJpeg, createImage } from '../sample-files';
import type { SampleRequest } from '../samples/sample-request';
import {
  BAD_CURSORS,
  BAD_JSON_BODIES,
  BAD_MULTIPART_BODIES,
  BAD_PATH_SEGMENTS,
  PROTOTYPE_KEYS,
  listBadValues,
} from './bad-values';

const SEED = 20_270_208;
const REFUSED_MUTATIONS_PER_ROUTE = 4;
const BAD_ENCODINGS_PER_ROUTE = 3;
const PAIRS_PER_ROUTE = 2;
const CORRUPTED_FILE_COUNT = 20;

const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  Buffer.from('PK\x03\x04 a damaged archive'),
  Buffer.from('email,name\na\0b@example.com,"unclosed'),
  SAMPLE_PDF.subarray(0, 12),
  await createEnormousJpeg(),
  await createImage(100_000, 1).png().toBuffer(),
];

/** Replaces the value at `path` in a request, such as `['body', 'amount']`. */
interface Replacement {
  path: string[];
  /** A function receives the valid value. */
  value: unknown;
}

export type Mutation = Replacement[];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function replaceValue(target: unknown, { path, value }: Replacement): unknown {
  const [key, ...nestedPath] = path;
  if (key === undefined) {
    return typeof value === 'function' ? value(target) : value;
  }
  if (!isObject(target)) {
    return target;
  }
  const nestedValue = replaceValue(target[key], { path: nestedPath, value });
  return Array.isArray(target)
    ? target.map((item, index) => (String(index) === key ? nestedValue : item))
    : { ...target, [key]: nestedValue };
}

export function applyMutation(request: SampleRequest, mutation: Mutation) {
  return mutation.reduce<unknown>(replaceValue, request) as SampleRequest;
}

export function describeMutation(mutation: Mutation): string {
  return mutation
    .map(
      ({ path, value }) =>
        `${path.join('.')} = ${inspect(value, { maxStringLength: 60 })}`,
    )
    .join(', ');
}

function createMutations(path: string[], values: unknown[]): Mutation[] {
  return values.map(value => [{ path, value }]);
}

function repeatFirstItem(length: number) {
  return (items: unknown[]) => Array(length).fill(items[0]);
}

function mutateFields(fields: unknown, path: string[]): Mutation[] {
  if (!isObject(fields)) {
    return [];
  }
  const wholeValues = Array.isArray(fields)
    ? [2, 200, 201].map(repeatFirstItem)
    : [(valid: object) => ({ ...valid, ...PROTOTYPE_KEYS })];
  return [
    ...createMutations(path, wholeValues),
    ...Object.entries(fields).flatMap(([name, value]) => [
      ...createMutations(
        [...path, name],
        name === 'cursor' ? BAD_CURSORS : listBadValues(value),
      ),
      ...mutateFields(value, [...path, name]),
    ]),
  ];
}

/** Includes the declared fields that the sample leaves out. */
function mutatePart(request: SampleRequest, part: 'query' | 'body') {
  const schema: z.ZodType | undefined = request.endpoint[part];
  if (!schema) {
    return [];
  }
  const names = 'shape' in schema ? Object.keys(Object(schema.shape)) : [];
  const unsetFields = Object.fromEntries(names.map(name => [name, undefined]));
  return mutateFields({ ...unsetFields, ...Object(request[part]) }, [part]);
}

function corruptFile(file: Buffer): Buffer[] {
  const corruption = fc.record({
    offset: fc.nat(file.length - 1),
    bytes: fc.uint8Array({ maxLength: 8 }),
    isTruncated: fc.boolean(),
  });
  return fc
    .sample(corruption, { seed: SEED, numRuns: CORRUPTED_FILE_COUNT })
    .map(({ offset, bytes, isTruncated }) =>
      Buffer.concat([
        file.subarray(0, offset),
        bytes,
        file.subarray(isTruncated ? file.length : offset + bytes.length),
      ]),
    );
}

function mutateEncoding({ params, body }: SampleRequest): Mutation[] {
  return [
    ...Object.keys(params).flatMap(name =>
      createMutations(['params', name], BAD_PATH_SEGMENTS),
    ),
    ...createMutations(['body'], body ? BAD_JSON_BODIES : []),
  ];
}

function mutateUpload(file: Buffer): Mutation[] {
  return [
    ...createMutations(['body'], BAD_MULTIPART_BODIES),
    ...createMutations(['file'], [...BAD_FILES, ...corruptFile(file)]),
  ];
}

function passesSchemas({ endpoint, query, body }: SampleRequest): boolean {
  return !(
    endpoint.query?.safeParse(query).error ??
    endpoint.body?.safeParse(body).error
  );
}

/** Draws `count` mutations, each of which combines `size` of `mutations`. */
function drawMutations(
  mutations: Mutation[],
  size: number,
  count: number,
): Mutation[] {
  if (mutations.length < size) {
    return [];
  }
  return fc
    .sample(fc.subarray(mutations, { minLength: size, maxLength: size }), {
      seed: SEED,
      numRuns: count,
    })
    .map(combination => combination.flat());
}

/**
 * Returns every field mutation that passes the route's schemas, since those
 * reach the rules and SQL, and a seeded sample of their pairs and of the rest.
 */
export function generateMutations(request: SampleRequest): Mutation[] {
  const fieldMutations = [
    ...mutatePart(request, 'query'),
    ...mutatePart(request, 'body'),
  ];
  const passing = fieldMutations.filter(mutation =>
    passesSchemas(applyMutation(request, mutation)),
  );
  const refused = fieldMutations.filter(
    mutation => !passing.includes(mutation),
  );
  return [
    ...(request.file ? mutateUpload(request.file) : []),
    ...drawMutations(mutateEncoding(request), 1, BAD_ENCODINGS_PER_ROUTE),
    ...drawMutations(refused, 1, REFUSED_MUTATIONS_PER_ROUTE),
    ...passing,
    ...drawMutations(passing, 2, PAIRS_PER_ROUTE),
  ];
}

export function generateSocketMessages(): (string | Uint8Array)[] {
  return [
    '',
    '{"token":',
    'x'.repeat(100_000),
    ...listBadValues('token').map(token => JSON.stringify({ token })),
    ...fc.sample(fc.oneof(fc.json(), fc.uint8Array()), {
      seed: SEED,
      numRuns: 30,
    }),
  ];
}
