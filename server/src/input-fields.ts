import { MAX_LIST_LENGTH } from '@muster/domain/api/fields';

function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the name of a field that holds over `MAX_LIST_LENGTH` items. */
export function findOversizedList(input: unknown): string | undefined {
  if (!isObject(input) || Array.isArray(input)) {
    return undefined;
  }
  return Object.keys(input).find(field => {
    const value = input[field];
    return Array.isArray(value) && value.length > MAX_LIST_LENGTH;
  });
}

export function deleteFieldIfNull(input: unknown, path: PropertyKey[]): void {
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
