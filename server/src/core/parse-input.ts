import { MAX_LIST_LENGTH } from '@muster/domain/api/fields';
import type { z } from 'zod';
import { ServiceError } from './errors';

const MAX_REPORTED_PROBLEMS = 20;

function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the name of a field that holds over `MAX_LIST_LENGTH` items. */
function findOversizedList(input: unknown): string | undefined {
  if (!isObject(input) || Array.isArray(input)) {
    return undefined;
  }
  return Object.keys(input).find(field => {
    const value = input[field];
    return Array.isArray(value) && value.length > MAX_LIST_LENGTH;
  });
}

function deleteFieldIfNull(input: unknown, path: PropertyKey[]): void {
  const [key, ...nestedPath] = path;
  if (key === undefined || !isObject(input)) {
    return;
  }
  if (input[key] === null) {
    delete input[key];
  } else {
    deleteFieldIfNull(input[key], nestedPath);
  }
}

function createInvalidRequestError(
  allProblems: [field: string, message: string][],
): ServiceError {
  const problems = allProblems.slice(0, MAX_REPORTED_PROBLEMS);
  const message = problems.map(problem => problem.join(': ')).join('; ');
  return new ServiceError(400, 'invalid_request', message, {
    fields: Object.fromEntries(problems),
  });
}

/** Many JSON clients send an unset field as null. Deletes those that `schema` refuses. */
function parseIgnoringNulls<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result;
  }
  for (const issue of result.error.issues) {
    deleteFieldIfNull(input, issue.path);
  }
  return schema.safeParse(input);
}

/** Parses `input`, or throws a 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // zod checks a list's length last, after keeping an issue for each bad item.
  const oversizedList = findOversizedList(input);
  if (oversizedList) {
    throw createInvalidRequestError([[oversizedList, 'The list is too long.']]);
  }
  const result = parseIgnoringNulls(schema, input);
  if (result.success) {
    return result.data;
  }
  throw createInvalidRequestError(
    result.error.issues.map(issue => [
      issue.path.join('.') || 'body',
      issue.message,
    ]),
  );
}

/** The paths of the fields that `input` has and its parsed form lacks. */
function listUnknownFields(input: unknown, parsed: unknown): string[] {
  if (!isObject(input) || !isObject(parsed)) {
    return [];
  }
  return Object.keys(input).flatMap(key =>
    Object.hasOwn(parsed, key)
      ? listUnknownFields(input[key], parsed[key]).map(path => `${key}.${path}`)
      : [key],
  );
}

/** Throws a 400 that names each field of `input` that its schema dropped. */
export function assertKnownFields(input: unknown, parsed: unknown = {}): void {
  const fields = listUnknownFields(input, parsed);
  if (fields.length > 0) {
    throw createInvalidRequestError(
      fields.map(field => [field, 'This route has no such field.']),
    );
  }
}
