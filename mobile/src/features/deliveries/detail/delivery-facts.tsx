import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { formatTemperatureRange } from '@fleetbook/domain/deliveries/temperature-range';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';

import { useCompany } from '../../../sync/use-session';
import { useFormatter } from '../../../ui/format/use-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { ListRow } from '../../../ui/list-row';
import { formatPriceBasis, formatTruck } from '../../bookings/booking-labels';
import { TRUCK_TYPE_LABELS } from '../../fleet/truck-type-labels';
import { WaitingRateRow } from '../../waiting/waiting-rate';
import { formatLoad } from '../delivery-labels';
import { DetailSection } from './detail-section';

export function DeliveryFacts({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const isCarrier = useCompany().type === 'carrier';
  const { booking, orderNumber } = delivery;
  const quote = delivery.status === 'cancelled' ? null : booking?.quote;
  const temperatureRange = formatTemperatureRange(delivery);

  return (
    <DetailSection title="Details">
      {isCarrier && <KeyValueRow label="Shipper" value={delivery.shipperName} />}
      <KeyValueRow label="Cargo" value={delivery.cargo} />
      <KeyValueRow label="Load" value={formatLoad(delivery, formatter)} />
      {temperatureRange !== undefined && <KeyValueRow label="Temperature" value={temperatureRange} />}
      <KeyValueRow
        label="Truck"
        value={booking ? formatTruck(booking.truck, formatter) : TRUCK_TYPE_LABELS[delivery.truckType]}
      />
      {orderNumber !== null && <KeyValueRow label="Order number" value={orderNumber} />}
      {quote && (
        <KeyValueRow
          variant="item"
          label="Price before tax"
          detail={formatPriceBasis(delivery.distanceKm, quote, formatter)}
          value={formatter.formatMoney(quote.price, quote.currency)}
        />
      )}
      {!isCarrier && booking && (
        <ListRow
          icon={Building2}
          title="About the carrier"
          subtitle="Tax ID, record, prefer or block"
          onPress={() => router.push(`/carriers/${booking.carrierId}`)}
        />
      )}
      {quote && <WaitingRateRow terms={quote} />}
    </DetailSection>
  );
}
