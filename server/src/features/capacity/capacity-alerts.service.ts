import { assertPickupWindowOpen } from '@fleetbook/domain/bookings/booking-rules';
import type { CapacityAlert } from '@fleetbook/domain/capacity/hints.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { assertDraftStatus } from '@fleetbook/domain/deliveries/delivery-status';

import type { RequestContext } from '../../context';
import { lockDelivery, saveDelivery } from '../deliveries/deliveries.queries';
import { readDelivery } from '../deliveries/delivery-details';
import { publishDeliveryChange } from '../deliveries/delivery-events';

export function setCapacityAlert(
  { database, clock, member }: RequestContext,
  deliveryId: string,
  { isOn }: CapacityAlert,
): Promise<Delivery> {
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    assertDraftStatus(delivery);
    if (isOn) assertPickupWindowOpen(delivery.pickup, clock.now());

    await saveDelivery(transaction, deliveryId, { capacityAlertBy: isOn ? member.uid : null }, clock.now());
    await publishDeliveryChange(transaction, delivery);
    return readDelivery(transaction, member, deliveryId);
  });
}
