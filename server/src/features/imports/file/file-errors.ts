import { ServiceError } from '../../../core/errors';

export function createTooLargeError(reason: string): ServiceError {
  const message = `${reason} Split it into smaller files.`;
  return new ServiceError(413, 'payload_too_large', message);
}

export function createUnreadableError(reason: string): ServiceError {
  const message = `${reason} Save it as .xlsx or as "CSV UTF-8".`;
  return new ServiceError(415, 'unsupported_media_type', message);
}

export function assertWithinLimit(count: number, limit: number, unit: string) {
  if (count > limit) {
    throw createTooLargeError(`The file has over ${limit} ${unit}.`);
  }
}
