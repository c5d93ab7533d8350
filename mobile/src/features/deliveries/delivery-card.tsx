import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type DeliveryStatus, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { estimateArrival } from '@fleetbook/domain/tracking/arrival-estimate';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLivePosition } from '../../sync/use-live-position';
import { useCompany } from '../../sync/use-session';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { Column, SplitRow } from '../../ui/layout';
import { ProgressSteps } from '../../ui/progress-steps';
import { Text } from '../../ui/text';
import { formatLoad } from './delivery-labels';
import { DeliveryRoute } from './delivery-route';
import { describePunctuality, describeRemark, describeStopTimes } from './delivery-summary';
import { StatusPill } from './status-pill';

const REFRESH_INTERVAL_MS = 30_000;
const STEP_STATUSES: DeliveryStatus[] = ['assigned', 'atPickup', 'inTransit', 'atDropoff', 'delivered'];

/** A delivery in a list, as the signed-in office sees it. It opens the delivery. */
export function DeliveryCard({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);
  const isCarrier = useCompany().type === 'carrier';
  const liveDelivery = { ...delivery, lastPos: useLivePosition(delivery) };
  const { status, booking, dropoff } = delivery;

  const isOnTheRoad = isInGroup(status, 'onTheRoad');
  const estimate = estimateArrival(liveDelivery, now);
  const punctuality = estimate && describePunctuality(estimate, formatter);
  const remark = describeRemark(liveDelivery, now, formatter);
  const quote = isOnTheRoad || status === 'cancelled' ? null : booking?.quote;
  const times = {
    ...describeStopTimes(delivery, formatter),
    ...(estimate && { dropoff: `ETA ${formatter.formatShortDayTime(estimate.at, dropoff.timeZone)}` }),
  };
  const facts = isCarrier
    ? [delivery.shipperName, booking?.driver?.name]
    : [booking?.carrierName ?? delivery.cargo, status !== 'requested' && formatLoad(delivery, formatter)];

  return (
    <Card onPress={() => router.push(`/deliveries/${delivery.id}`)}>
      <SplitRow>
        <StatusPill status={status} />
        <Text variant="caption" tone="secondary" tabular>
          {delivery.reference}
        </Text>
      </SplitRow>
      <DeliveryRoute delivery={delivery} times={times} />
      {isOnTheRoad && (
        <ProgressSteps steps={STEP_STATUSES} completedCount={STEP_STATUSES.indexOf(status) + 1} />
      )}
      <SplitRow>
        <Column gap="none" style={styles.facts}>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {remark && (
            <Text
              variant={remark.tone === 'secondary' ? 'caption' : 'label'}
              tone={remark.tone}
              numberOfLines={2}
            >
              {remark.text}
            </Text>
          )}
        </Column>
        {punctuality && (
          <Text variant="captionStrong" tone={punctuality.tone}>
            {punctuality.text}
          </Text>
        )}
        {quote && (
          <Text variant="bodyStrong" tabular>
            {formatter.formatMoney(quote.price, quote.currency)}
          </Text>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { flexGrow: 1, flexBasis: 160 } });
