import { getConfirmationFilename } from '@fleetbook/domain/bookings/booking-rules';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';

import type { RequestContext } from '../../context';
import { getCompany } from '../companies/companies.queries';
import { readDelivery } from '../deliveries/delivery-details';
import { readBooking } from './bookings.queries';
import { drawConfirmation } from './draw-confirmation';

export async function getConfirmationPdf(
  { database, member }: RequestContext,
  bookingId: string,
): Promise<{ filename: string; content: Buffer }> {
  requirePermission(member, 'prices.read');
  const { state, deliveryId, carrierId, shipperId } = await readBooking(database, member, bookingId);
  const delivery = state === 'accepted' ? await readDelivery(database, member, deliveryId) : undefined;
  if (delivery?.booking?.id !== bookingId || delivery.booking.quote === null) {
    throw new ApiError('invalid-transition', `Booking ${bookingId} is "${state}", so it has no confirmation`);
  }

  const content = await drawConfirmation({
    delivery,
    booking: delivery.booking,
    quote: delivery.booking.quote,
    carrier: await getCompany(database, carrierId),
    shipper: await getCompany(database, shipperId),
  });
  return { filename: getConfirmationFilename(delivery.reference), content };
}
