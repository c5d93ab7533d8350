import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { Column, SplitRow } from '../../ui/layout';
import { Plate } from '../../ui/plate';
import { RouteStops } from '../../ui/route-stops';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { FeasibilityNotice } from '../alerts/feasibility-notice';
import { formatLoad, formatStopWindow, formatTown } from '../deliveries/delivery-labels';
import { WaitingRateText } from '../waiting/waiting-rate';
import { formatPriceBasis } from './booking-labels';
import { DeadlinePill } from './deadline-pill';
import { RequestButtons } from './request-buttons';
import { RequestInsights } from './request-insights';
import type { OpenSheet } from './use-booking-sheet';

const REFRESH_INTERVAL_MS = 30_000;

export function RequestCard({
  delivery,
  openSheet,
}: {
  delivery: Delivery;
  openSheet: OpenSheet;
}): ReactElement | null {
  const formatter = useFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);
  const { booking, pickup, dropoff } = delivery;
  if (!booking?.quote) return null;

  const { quote } = booking;
  const isReturnLoad = typeof delivery.requestInsights?.emptyKmSaved === 'number';
  const origin = isReturnLoad ? 'the last drop-off' : 'your base';
  const approach =
    quote.distanceToPickupKm < 1
      ? `At ${origin}`
      : `${formatter.formatDistance(quote.distanceToPickupKm, 0)} from ${origin}`;

  return (
    <Card>
      <Touchable onPress={() => router.push(`/deliveries/${delivery.id}`)}>
        <Column>
          <Column gap="none">
            <SplitRow>
              <Text variant="price" tabular>
                {formatter.formatMoney(quote.price, quote.currency)}
              </Text>
              <DeadlinePill booking={booking} pickup={pickup} now={now} />
            </SplitRow>
            <Text variant="caption" tone="secondary" tabular>
              {formatPriceBasis(delivery.distanceKm, quote, formatter)}
            </Text>
          </Column>
          <RouteStops
            pickup={{
              title: formatTown(pickup),
              subtitle: approach,
              trailing: formatStopWindow(pickup, formatter),
            }}
            dropoff={{ title: formatTown(dropoff), trailing: formatStopWindow(dropoff, formatter) }}
          />
          <SplitRow>
            <Column gap="none" style={styles.facts}>
              <Text variant="label" numberOfLines={2}>
                {delivery.shipperName}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {formatLoad(delivery, formatter)}
              </Text>
            </Column>
            <Plate plate={booking.truck.plate} />
          </SplitRow>
          <Column gap="xs">
            <WaitingRateText terms={quote} />
            <RequestInsights delivery={delivery} />
          </Column>
        </Column>
      </Touchable>
      <FeasibilityNotice haul={delivery} timeZone={dropoff.timeZone} now={now} />
      <RequestButtons delivery={delivery} now={now} size="medium" openSheet={openSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { flexGrow: 1, flexBasis: 160 } });
