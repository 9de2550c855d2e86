import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Rejection handler that turns a cancelled dialog into an empty result. */
export function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}
