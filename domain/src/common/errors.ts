import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
const HTTP_STATUS_BY_CODE = {
  'invalid-input': 400,
  'invalid-sign-in-code': 400,
  'invalid-invite-code': 400,
  'invalid-photo': 400,
  'invalid-signature': 400,
  unauthenticated: 401,
  forbidden: 403,
  'membership-required': 403,
  'not-found': 404,
  'invalid-transition': 409,
  'already-member': 409,
  'last-admin': 409,
  'trip-in-progress': 409,
  'driver-already-linked': 409,
  'plate-taken': 409,
  'has-unfinished-job': 409,
  archived: 409,
  'delivery-not-editable': 409,
  'slot-unavailable': 409,
  'price-changed': 409,
  'waiting-rate-changed': 409,
  'pickup-window-ended': 409,
  'truck-conflict': 409,
  'truck-unsuitable': 409,
  'cancellation-too-late': 409,
  'hand-back-too-late': 409,
  'too-many-problems': 409,
  'job-cancelled': 409,
  'job-reassigned': 409,
  'tracking-ended': 409,
  'not-delivered': 409,
  'invoice-exists': 409,
  'invoice-not-editable': 409,
  'payment-pending': 409,
  'card-payment-unavailable': 409,
  'payload-too-large': 413,
  'unsupported-media-type': 415,
  'rate-limited': 429,
  'internal-error': 500,
  'service-unavailable': 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(HTTP_STATUS_BY_CODE, value);
}

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_CODE).filter(isErrorCode)),
  message: z.string(),
  /** Messages in the user's words, keyed by dotted field path, such as `pickup.windowEnd`. */
  fieldErrors: z.record(z.string(), z.string()).optional(),
  /** Values that explain a refusal, such as the new `price` of `price-changed`. */
  details: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refused request. The server answers with it, and the API client throws it again in the app. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors: ErrorBody['fieldErrors'];
  readonly details: ErrorBody['details'];

  constructor(code: ErrorCode, message: string, context: Pick<ErrorBody, 'fieldErrors' | 'details'> = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_CODE[code];
    this.fieldErrors = context.fieldErrors;
    this.details = context.details;
  }
}

/** Returns `record`, or throws `not-found`. A record of another company is reported in the same way. */
export function requireFound<Value>(record: Value | undefined, resourceName: string, id: string): Value {
  if (record === undefined) {
    throw new ApiError('not-found', `Cannot find ${resourceName} ${id}`);
  }
  return record;
}

/** Keeps each field's first message. An issue without a field path concerns the whole `body`. */
export function createValidationError(issues: { fieldPath: string; userMessage: string }[]): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const { fieldPath, userMessage } of issues) fieldErrors[fieldPath || 'body'] ??= userMessage;
  return new ApiError('invalid-input', `Invalid value for ${Object.keys(fieldErrors).join(', ')}`, {
    fieldErrors,
  });
}

export function createFieldError(fieldPath: string, userMessage: string): ApiError {
  return createValidationError([{ fieldPath, userMessage }]);
}

/** Validates a value that a service has assembled, such as a stored record merged with an update. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map(({ path, message }) => ({ fieldPath: path.join('.'), userMessage: message })),
  );
}
