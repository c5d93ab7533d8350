import type { CsvSeparator } from '@fleetbook/domain/exports/exports.schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../ports/dependencies';
import { useApiClient } from '../../sync/sync-provider';
import { getNumberFormat } from '../../ui/format/intl-cache';

interface CsvRequest {
  path: string;
  query: Record<string, string>;
  fileName: string;
}

/** Downloads a CSV file from the API and opens the share sheet with it. */
export function useShareCsv(): UseMutationResult<void, Error, CsvRequest> {
  const { sharing } = useDependencies();
  const client = useApiClient();

  return useMutation({
    mutationFn: async ({ path, query, fileName }: CsvRequest) =>
      sharing.shareRemoteFile({
        url: `${client.baseUrl}${path}?${new URLSearchParams(query).toString()}`,
        headers: { Authorization: `Bearer ${await client.getToken()}` },
        fileName,
        mimeType: 'text/csv',
      }),
  });
}

/** Where the decimal separator is a comma, spreadsheets expect semicolons between columns. */
export function useLocalSeparator(): CsvSeparator {
  const { locale } = useDependencies().localization;
  return getNumberFormat(locale).format(0.5).includes(',') ? 'semicolon' : 'comma';
}
