import { MAX_LIST_LENGTH } from '@muster/domain/api/fields';
import type { z } from 'zod';
import { ServiceError } from './errors';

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
  problems: [field: string, message: string][],
): ServiceError {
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
  const maxReportedIssues = 20;
  throw createInvalidRequestError(
    result.error.issues
      .slice(0, maxReportedIssues)
      .map(issue => [issue.path.join('.') || 'body', issue.message]),
  );
}
