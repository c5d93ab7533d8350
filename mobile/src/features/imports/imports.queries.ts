import { ApiError } from '@fleetbook/domain/common/errors';
import { MAX_NAME_LENGTH } from '@fleetbook/domain/common/limits';
import {
  type Import,
  type ImportAnswer,
  type ImportRow,
  type ImportRowState,
  MAX_IMPORT_BYTES,
} from '@fleetbook/domain/imports/imports.schemas';
import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickedDocument } from '../../ports/document-picker';
import type { ApiClient } from '../../sync/api-client';
import { useApiClient } from '../../sync/sync-provider';
import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, usePagedQuery } from '../../sync/use-api-query';
import {
  answerImportQuestion,
  checkImportRows,
  confirmImport,
  listImportRows,
  uploadImport,
} from './imports.api';

const CHECK_INTERVAL_MS = 20;

function getImportKey(importId: string): readonly ['deliveries', 'import', string] {
  return ['deliveries', 'import', importId];
}

/** Each fetch checks one batch of rows, and fetching repeats until none is left or a request fails. */
export function useImport(importId: string): UseQueryResult<Import> {
  const client = useApiClient();
  return useQuery({
    queryKey: getImportKey(importId),
    queryFn: () => checkImportRows(client, importId),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.rowCountByState.unchecked !== 0 ? CHECK_INTERVAL_MS : false,
  });
}

export function useImportRows({ id, questions }: Import, state?: ImportRowState): PagedQuery<ImportRow> {
  const answers = questions.map((question) => [question.id, question.answer]);
  return usePagedQuery([...getImportKey(id), 'rows', { state, answers }], (client, cursor) =>
    listImportRows(client, id, { state, cursor }),
  );
}

function useImportMutation<Input>(
  send: (client: ApiClient, input: Input) => Promise<Import>,
  invalidates: 'deliveries'[] = [],
): UseMutationResult<Import, Error, Input> {
  return useApiMutation(send, {
    invalidates,
    getResultKey: ({ id }) => getImportKey(id),
  });
}

// Both writes also check the first batch, so that a small file shows no progress bar.

export function useUploadImport(): UseMutationResult<Import, Error, PickedDocument> {
  return useImportMutation(async (client, { name, sizeBytes, readBytes }: PickedDocument) => {
    if (sizeBytes > MAX_IMPORT_BYTES) {
      throw new ApiError('payload-too-large', `The file's ${sizeBytes} bytes exceed ${MAX_IMPORT_BYTES}`);
    }
    const { id } = await uploadImport(client, name.slice(0, MAX_NAME_LENGTH), await readBytes());
    return checkImportRows(client, id);
  });
}

export function useAnswerQuestion(importId: string): UseMutationResult<Import, Error, ImportAnswer> {
  return useImportMutation(async (client, answer: ImportAnswer) => {
    await answerImportQuestion(client, importId, answer);
    return checkImportRows(client, importId);
  });
}

export function useConfirmImport(): UseMutationResult<Import, Error, string> {
  return useImportMutation(confirmImport, ['deliveries']);
}
