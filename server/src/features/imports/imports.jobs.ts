import { subHours } from 'date-fns/subHours';

import type { ServerContext } from '../../context';
import { deleteImportsUploadedBefore } from './imports.queries';

const RETENTION_HOURS = 24;

export function sweepExpiredImports({ database, clock }: ServerContext): Promise<void> {
  return deleteImportsUploadedBefore(database, subHours(clock.now(), RETENTION_HOURS));
}
