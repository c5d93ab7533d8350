import type { ExportQuery, ExportResource } from '@fleetbook/domain/exports/exports.schemas';

import { type ApiClient, formatQuery } from '../../sync/api-client';

export function getExportUrl(client: ApiClient, resource: ExportResource, query: ExportQuery): string {
  return `${client.baseUrl}/v1/exports/${resource}${formatQuery(query)}`;
}
