import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import type { CsvSeparator } from '@fleetbook/domain/exports/exports.schemas';
import {
  type Import,
  type ImportAnswer,
  type ImportRow,
  type ImportRowListQuery,
  importRowSchema,
  importSchema,
} from '@fleetbook/domain/imports/imports.schemas';

import type { ApiClient } from '../../sync/api-client';

/** Long enough to upload 5 MB on a weak signal, or to create 5,000 drafts on a busy server. */
const LONG_TIMEOUT_MS = 120_000;

export function getTemplateUrl(client: ApiClient, separator: CsvSeparator): string {
  return `${client.baseUrl}/v1/import-template?separator=${separator}`;
}

export function uploadImport(client: ApiClient, fileName: string, bytes: ArrayBuffer): Promise<Import> {
  return client.send({
    method: 'POST',
    path: '/v1/imports',
    query: { fileName },
    bytes,
    responseSchema: importSchema,
    timeoutMs: LONG_TIMEOUT_MS,
  });
}

export function checkImportRows(client: ApiClient, importId: string): Promise<Import> {
  return client.send({ method: 'POST', path: `/v1/imports/${importId}/check`, responseSchema: importSchema });
}

export function listImportRows(
  client: ApiClient,
  importId: string,
  query: Partial<ImportRowListQuery> = {},
): Promise<Page<ImportRow>> {
  return client.send({
    method: 'GET',
    path: `/v1/imports/${importId}/rows`,
    query,
    responseSchema: createPageSchema(importRowSchema),
  });
}

export function answerImportQuestion(
  client: ApiClient,
  importId: string,
  answer: ImportAnswer,
): Promise<Import> {
  return client.send({
    method: 'POST',
    path: `/v1/imports/${importId}/answers`,
    body: answer,
    responseSchema: importSchema,
  });
}

export function confirmImport(client: ApiClient, importId: string): Promise<Import> {
  return client.send({
    method: 'POST',
    path: `/v1/imports/${importId}/confirm`,
    responseSchema: importSchema,
    timeoutMs: LONG_TIMEOUT_MS,
  });
}
