import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { type Import, isEncodingUnconfirmed } from '@fleetbook/domain/imports/imports.schemas';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { insertDeliveryIfAbsent } from '../deliveries/deliveries.queries';
import { publishDeliveryChange } from '../deliveries/delivery-events';
import { allocateDeliveryNumbers, formatReference } from '../deliveries/references';
import { markNewDuplicates } from './duplicates.queries';
import { lockImport, readImport, readImportRecord, saveImport } from './imports.queries';
import { readRows, ROW_BATCH_SIZE } from './rows.queries';

/** Creates a draft for each ready row, in one transaction. A repeated call returns the first result. */
export async function confirmImport(context: RequestContext, importId: string): Promise<Import> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');
  const { revision } = await readImportRecord(database, member, importId);
  const preview = await readImport(database, member, importId);
  if (preview.createdCount !== null) return preview;

  const { unchecked, ready } = preview.rowCountByState;
  if (unchecked > 0 || isEncodingUnconfirmed(preview)) {
    throw new ApiError(
      'invalid-transition',
      `Import ${importId} has unchecked rows or an unconfirmed encoding`,
    );
  }
  // Inside the transaction, the counter's lock would block every other new delivery of the company.
  const firstNumber = await allocateDeliveryNumbers(database, member.companyId, ready);

  return database.transaction().execute(async (transaction) => {
    const current = await lockImport(transaction, member, importId);
    if (current.revision !== revision) {
      throw new ApiError('invalid-transition', `Import ${importId} changed while it was being confirmed`);
    }
    if (current.createdCount === null) {
      await markNewDuplicates(transaction, importId);
      await saveImport(transaction, importId, {
        createdCount: await createDrafts(context, transaction, importId, firstNumber),
      });
      await publishDeliveryChange(transaction, { id: importId, shipperId: member.companyId });
    }
    return readImport(transaction, member, importId);
  });
}

/** Returns the number of drafts. */
async function createDrafts(
  { clock, member }: RequestContext,
  transaction: Transaction,
  importId: string,
  firstNumber: number,
): Promise<number> {
  const common = { shipperId: member.companyId, createdBy: member.uid, updatedAt: clock.now().toISOString() };
  let createdCount = 0;
  let afterRowNumber: number | undefined = 0;

  while (afterRowNumber !== undefined) {
    const rows = await readRows(transaction, importId, {
      state: 'ready',
      afterRowNumber,
      limit: ROW_BATCH_SIZE,
    });
    const drafts = rows.flatMap(({ deliveryId, fields }, index) =>
      deliveryId === null || fields === null
        ? []
        : {
            ...fields,
            ...common,
            id: deliveryId,
            reference: formatReference(firstNumber + createdCount + index),
          },
    );
    if (drafts.length > 0) await insertDeliveryIfAbsent(transaction, drafts);
    createdCount += drafts.length;
    afterRowNumber = rows.at(-1)?.rowNumber;
  }
  return createdCount;
}
