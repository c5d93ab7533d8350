import { ApiError, type ErrorCode } from '@fleetbook/domain/common/errors';

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the requested record was deleted or is no longer visible to the member. */
export function isGoneError(error: unknown): boolean {
  return hasErrorCode(error, 'not-found', 'forbidden');
}
