import { type CapacityHint, MAX_HINT_TRUCK_COUNT } from '@fleetbook/domain/capacity/hints.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';

import type { Formatter } from '../../ui/format/use-formatter';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';

/** `fix` names what a tap on the hint does. */
export function describeHint(
  hint: CapacityHint,
  delivery: Delivery,
  formatter: Formatter,
): { reason: string; fix: string } {
  const isSingular = hint.truckCount === 1;
  const count = hint.truckCount < MAX_HINT_TRUCK_COUNT ? String(hint.truckCount) : `${MAX_HINT_TRUCK_COUNT}+`;
  const [trucks, are, carry] = isSingular ? ['truck', 'is', 'carries'] : ['trucks', 'are', 'carry'];

  switch (hint.type) {
    case 'otherDay': {
      const dayCount = Math.abs(hint.dayOffset);
      const shift = `${dayCount === 1 ? 'a day' : `${dayCount} days`} ${hint.dayOffset > 0 ? 'later' : 'earlier'}`;
      return {
        reason: `${count} ${trucks} ${are} free ${shift}`,
        fix: `Move the pickup to ${formatter.formatDay(hint.pickup.windowStart, delivery.pickup.timeZone)}`,
      };
    }
    case 'otherTruckType': {
      const type = TRUCK_TYPE_LABELS[hint.truckType];
      return {
        reason: `${count} ${trucks} of another type ${are} free`,
        fix: `Change the truck type to ${type}`,
      };
    }
    case 'lowerWeight':
      return {
        reason: `${count} ${trucks} ${carry} up to ${formatter.formatWeight(hint.maxPayloadKg)}`,
        fix: 'Edit the weight',
      };
    case 'fewerPallets':
      return {
        reason: `${count} ${trucks} ${carry} up to ${formatter.formatCount(hint.maxPalletCapacity, 'pallet')}`,
        fix: 'Edit the pallets',
      };
    case 'blockedCarriers':
      return {
        reason: `${count} ${trucks} ${are} from ${isSingular ? 'a carrier' : 'carriers'} you blocked`,
        fix: 'Review blocked carriers',
      };
  }
}
