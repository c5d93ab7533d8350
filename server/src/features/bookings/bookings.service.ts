import type { Booking, BookingListQuery } from '@fleetbook/domain/bookings/bookings.schemas';
import type { Page } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';

import type { RequestContext } from '../../context';
import { readBooking, readBookingPage } from './bookings.queries';

export function listBookings(
  { database, member }: RequestContext,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  requirePermission(member, 'prices.read');
  return readBookingPage(database, member, query);
}

export function getBooking({ database, member }: RequestContext, bookingId: string): Promise<Booking> {
  requirePermission(member, 'prices.read');
  return readBooking(database, member, bookingId);
}
