import { type ApiError, createFieldError } from '@fleetbook/domain/common/errors';
import { MAX_IMPORT_ROW_COUNT } from '@fleetbook/domain/imports/imports.schemas';

export function createFileError(userMessage: string): ApiError {
  return createFieldError('file', userMessage);
}

export function createRowLimitError(): ApiError {
  return createFileError(
    `An import holds at most ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split the file and import each part.`,
  );
}
