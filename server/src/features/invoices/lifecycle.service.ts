import { randomUUID } from 'node:crypto';

import { ApiError, createFieldError, requireFound } from '@fleetbook/domain/common/errors';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { applyDraftUpdate } from '@fleetbook/domain/invoices/invoice-draft';
import { formatInvoiceNumber } from '@fleetbook/domain/invoices/invoice-labels';
import { assertDraft, assertSettleable } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice, InvoiceInput, InvoiceUpdate } from '@fleetbook/domain/invoices/invoices.schemas';
import Big from 'big.js';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { lockDeliveryAndBooking, lockOwnBooking, saveBooking } from '../bookings/bookings.queries';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { applyInvoiceChange, publishInvoiceChange } from './invoice-changes';
import {
  deleteInvoiceRow,
  findNonVoidInvoiceId,
  insertInvoice,
  lockInvoice,
  readInvoice,
} from './invoices.queries';
import { allocateSequenceNumber } from './numbering.queries';
import { prefillDraft } from './prefill-draft';

export function createInvoice(
  { database, clock, member }: RequestContext,
  { id = randomUUID(), bookingId }: InvoiceInput,
): Promise<Invoice> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockOwnBooking(transaction, member, bookingId);
    if (!locked.booking.isDelivered) {
      throw new ApiError('not-delivered', `Cannot invoice booking ${bookingId} before it is delivered`);
    }

    const existingId = await findNonVoidInvoiceId(transaction, bookingId);
    if (existingId === id) return readInvoice(transaction, member, id);
    if (existingId !== undefined) {
      throw new ApiError('invoice-exists', `Booking ${bookingId} already has invoice ${existingId}`, {
        details: { invoiceId: existingId },
      });
    }

    const draft = await prefillDraft(transaction, locked, clock.now());
    requireFound(await insertInvoice(transaction, { ...draft, id }), 'invoice', id);
    await saveBooking(transaction, bookingId, { hasInvoice: true });
    const invoice = await readInvoice(transaction, member, id);
    await publishInvoiceChange(transaction, invoice);
    return invoice;
  });
}

export function updateInvoice(
  { database, member }: RequestContext,
  invoiceId: string,
  update: InvoiceUpdate,
): Promise<Invoice> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const draft = await lockInvoice(transaction, member, invoiceId);
    assertDraft(draft);

    const fields = applyDraftUpdate(draft, update);
    return applyInvoiceChange(transaction, invoiceId, { ...fields, lines: JSON.stringify(fields.lines) });
  });
}

export function deleteInvoice({ database, member }: RequestContext, invoiceId: string): Promise<void> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const draft = await lockBookingAndInvoice(transaction, member, invoiceId);
    assertDraft(draft);

    await deleteInvoiceRow(transaction, invoiceId);
    await saveBooking(transaction, draft.bookingId, { hasInvoice: false });
    await publishInvoiceChange(transaction, draft);
  });
}

export function issueInvoice(
  { database, clock, member }: RequestContext,
  invoiceId: string,
): Promise<Invoice> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const invoice = await lockInvoice(transaction, member, invoiceId);
    if (invoice.state === 'void') {
      throw new ApiError('invalid-transition', `Cannot issue void invoice ${invoiceId}`);
    }
    const isReplay = invoice.state !== 'draft';
    if (isReplay) return invoice;
    if (new Big(invoice.total).eq(0))
      throw createFieldError('lines', 'Enter a price above 0 on at least one line');

    const now = clock.now();
    const issueDate = getLocalDate(now, invoice.carrier.timeZone);
    const year = Number(issueDate.slice(0, 4));
    await enqueueNotification(transaction, { type: 'invoiceIssued', invoiceId, actorUid: member.uid });
    return applyInvoiceChange(transaction, invoiceId, {
      state: 'issued',
      number: formatInvoiceNumber(year, await allocateSequenceNumber(transaction, invoice.carrierId, year)),
      issueDate,
      listedAt: now.toISOString(),
      frozenCarrier: invoice.carrier,
      frozenShipper: invoice.shipper,
    });
  });
}

export function voidInvoice({ database, member }: RequestContext, invoiceId: string): Promise<Invoice> {
  requirePermission(member, 'invoices.manage');

  return database.transaction().execute(async (transaction) => {
    const invoice = await lockBookingAndInvoice(transaction, member, invoiceId);
    if (invoice.state === 'void') return invoice;
    assertSettleable(invoice, 'void');

    await saveBooking(transaction, invoice.bookingId, { hasInvoice: false });
    await enqueueNotification(transaction, { type: 'invoiceVoided', invoiceId, actorUid: member.uid });
    return applyInvoiceChange(transaction, invoiceId, { state: 'void' });
  });
}

async function lockBookingAndInvoice(
  transaction: Transaction,
  member: Member,
  invoiceId: string,
): Promise<Invoice> {
  const { bookingId, delivery } = await readInvoice(transaction, member, invoiceId);
  await lockDeliveryAndBooking(transaction, { id: bookingId, deliveryId: delivery.id });
  return lockInvoice(transaction, member, invoiceId);
}
