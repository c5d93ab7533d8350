import { ApiError } from '../common/errors';

export function assertNotArchived(
  record: { id: string; archived: boolean },
  resourceName: 'truck' | 'driver',
): void {
  if (record.archived) throw new ApiError('archived', `The ${resourceName} ${record.id} is archived`);
}
