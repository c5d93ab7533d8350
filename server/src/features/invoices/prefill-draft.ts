import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import {
  calculateDefaultDueDate,
  createFreightLine,
  isReverseChargeByDefault,
} from '@fleetbook/domain/invoices/invoice-draft';
import { calculateTotals } from '@fleetbook/domain/invoices/invoice-totals';
import { createWaitingLines } from '@fleetbook/domain/waiting/waiting-lines';
import { getCompletedVisits } from '@fleetbook/domain/waiting/waiting-time';
import type { Insertable } from 'kysely';

import type { Transaction } from '../../database/database';
import type { Invoices } from '../../database/tables.generated';
import type { LockedBooking } from '../bookings/bookings.queries';
import { getCompany } from '../companies/companies.queries';
import { readEventRows } from '../tracking/trips.queries';
import { findLastTaxRate } from './invoices.queries';

export async function prefillDraft(
  transaction: Transaction,
  { delivery, booking }: LockedBooking,
  now: Date,
): Promise<Omit<Insertable<Invoices>, 'id'>> {
  const carrier = await getCompany(transaction, booking.carrierId);
  const shipper = await getCompany(transaction, booking.shipperId);
  const isReverseCharge = isReverseChargeByDefault(carrier.address.country, shipper.address.country);
  const taxRate = isReverseCharge ? '0' : ((await findLastTaxRate(transaction, carrier.id)) ?? '0');
  const visits = getCompletedVisits({ ...delivery, timeline: await readEventRows(transaction, delivery.id) });
  const lines = [
    createFreightLine(delivery.pickup.city, delivery.dropoff.city, booking.price),
    ...createWaitingLines(visits, booking.waitingRatePerHour),
  ];

  return {
    bookingId: booking.id,
    carrierId: carrier.id,
    shipperId: shipper.id,
    lines: JSON.stringify(lines),
    taxRate,
    isReverseCharge,
    ...calculateTotals(lines, taxRate, booking.currency),
    currency: booking.currency,
    supplyDate: getLocalDate(delivery.proof?.at ?? delivery.updatedAt, delivery.dropoff.timeZone),
    dueDate: calculateDefaultDueDate(getLocalDate(now, carrier.timeZone)),
    listedAt: now.toISOString(),
  };
}
