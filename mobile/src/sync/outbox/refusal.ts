import { ApiError, errorBodySchema, type ErrorCode } from '@fleetbook/domain/common/errors';

import { ConnectionError } from '../api-client';
import { describeError, type ErrorDescription } from '../describe-error';
import { hasErrorCode } from '../error-checks';

const PHOTO_MISSING = 'photo-missing';

/** The job is no longer this driver's. */
const JOB_LOST_CODES: readonly ErrorCode[] = ['job-cancelled', 'job-reassigned', 'not-found'];

export class MissingPhotoError extends Error {
  override readonly name = 'MissingPhotoError';
}

/** Returns why repeating the request cannot succeed, or null when it may. */
export function getRefusal(error: unknown): string | null {
  if (error instanceof MissingPhotoError) return PHOTO_MISSING;
  if (error instanceof ConnectionError) return error.status === 413 ? 'payload-too-large' : null;
  if (hasErrorCode(error, 'unauthenticated', 'membership-required', 'rate-limited')) return null;
  return error instanceof ApiError && error.status < 500 ? error.code : null;
}

export function isJobLost(refusal: string | null): boolean {
  return JOB_LOST_CODES.some((code) => code === refusal);
}

/** The server discards the pings of a trip that could not start, so they are kept for the retry too. */
export function appliesToWholeJob(refusal: string): boolean {
  return isJobLost(refusal) || refusal === 'trip-in-progress';
}

const DRIVER_WORDING: Record<string, ErrorDescription> = {
  [PHOTO_MISSING]: {
    title: 'A photo is no longer on this phone',
    message: 'Tell your office that it is missing.',
  },
  'payload-too-large': {
    title: 'Too large for this network',
    message: 'Try again on another connection, or tell your office.',
  },
  'invalid-photo': { title: 'A photo cannot be read', message: 'Tell your office that it is missing.' },
  'not-found': { title: 'This job is no longer yours', message: 'Call your office before you drive on.' },
  'trip-in-progress': { title: 'Another trip is still open', message: 'Finish it first, then try again.' },
};

export function describeRefusal(refusal: string): ErrorDescription {
  const code = errorBodySchema.shape.code.safeParse(refusal).data;
  return DRIVER_WORDING[refusal] ?? describeError(code && new ApiError(code, refusal));
}
