import { ServiceError } from '../../../core/errors';

export function createTooLargeError(reason: string): ServiceError {
  return new ServiceError(
    413,
    'payload_too_large',
    `${reason} Split it into smaller files.`,
  );
}

export function createUnreadableError(reason: string): ServiceError {
  return new ServiceError(
    415,
    'unsupported_media_type',
    `${reason} Save it as .xlsx or as "CSV UTF-8".`,
  );
}
