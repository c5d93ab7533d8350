import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type DeliveryStatus, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCompany } from '../../sync/use-session';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { Column, Row, SplitRow } from '../../ui/layout';
import { ProgressSteps } from '../../ui/progress-steps';
import { Text } from '../../ui/text';
import { AlertPills } from '../alerts/alert-pills';
import { SignalText } from '../tracking/signal-text';
import { useArrivalEstimate } from '../tracking/use-arrival-estimate';
import { DeliveryRoute } from './delivery-route';
import { describeParties, describeRemark, describeStopTimes } from './delivery-summary';
import { StatusPill } from './status-pill';

const REFRESH_INTERVAL_MS = 30_000;
const STEP_STATUSES: DeliveryStatus[] = ['assigned', 'atPickup', 'inTransit', 'atDropoff', 'delivered'];

/** A delivery in a list, as the signed-in office sees it. It opens the delivery. */
export function DeliveryCard({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);
  const isCarrier = useCompany().type === 'carrier';
  const estimate = useArrivalEstimate(delivery);
  const { status, booking } = delivery;

  const isOnTheRoad = isInGroup(status, 'onTheRoad');
  const remark = describeRemark(delivery, isCarrier, now, formatter);
  const quote = isOnTheRoad || status === 'cancelled' ? null : booking?.quote;
  const times = {
    ...describeStopTimes(delivery, formatter),
    ...(estimate?.time !== undefined && { dropoff: `ETA ${estimate.time}` }),
  };
  return (
    <Card onPress={() => router.push(`/deliveries/${delivery.id}`)}>
      <SplitRow align="flex-start">
        <Row wrap style={styles.leading}>
          <StatusPill status={status} booking={booking} />
          <AlertPills delivery={delivery} now={now} />
        </Row>
        <Text variant="caption" tone="secondary" style={styles.reference}>
          {delivery.reference}
        </Text>
      </SplitRow>
      <DeliveryRoute delivery={delivery} times={times} />
      {isOnTheRoad && (
        <ProgressSteps steps={STEP_STATUSES} completedCount={STEP_STATUSES.indexOf(status) + 1} />
      )}
      <SplitRow>
        <Column gap="none" style={styles.leading}>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {describeParties(delivery, isCarrier, formatter)}
          </Text>
          <SignalText delivery={delivery} />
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
        {estimate && (
          <Text variant="captionStrong" tone={estimate.punctuality.tone}>
            {estimate.punctuality.text}
          </Text>
        )}
        {quote && (
          <Text variant="bodyStrong" tabular>
            {formatter.formatMoney(quote.counterPrice ?? quote.price, quote.currency)}
          </Text>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  leading: { flexGrow: 1, flexBasis: 160 },
  // Centred on the first line of pills.
  reference: { marginTop: 3 },
});
