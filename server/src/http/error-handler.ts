import { ApiError, createValidationError, type ErrorBody } from '@fleetbook/domain/common/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fieldErrors, details } = convertToApiError(error, request);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');

  const body: ErrorBody = { code, message, fieldErrors, details };
  void reply.status(status).type('application/json').send(body);
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    return createValidationError(
      error.validation.map(({ instancePath, message = 'Check this value' }) => ({
        fieldPath: instancePath.slice(1).replaceAll('/', '.'),
        userMessage: message,
      })),
    );
  }

  if (error.statusCode === 413) {
    return new ApiError(
      'payload-too-large',
      `The request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415) return new ApiError('unsupported-media-type', error.message);
  // Only Fastify's own errors describe the request. An adapter's error can carry another service's status.
  if (error.code?.startsWith('FST_') && error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid-input', error.message);
  }
  return new ApiError('internal-error', `Request ${request.id} failed unexpectedly`);
}
