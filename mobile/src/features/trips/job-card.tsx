import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row, SplitRow } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Plate } from '../../ui/plate';
import { Text, useIsTextLarge } from '../../ui/text';
import {
  formatAddress,
  formatLoad,
  formatRoute,
  formatStopWindow,
  STOP_LABELS,
} from '../deliveries/delivery-labels';
import { DeliveryRoute } from '../deliveries/delivery-route';
import { StatusPill } from '../deliveries/status-pill';
import { TemperatureLine } from '../deliveries/temperature-line';
import { getCurrentStopKind, getDeliveredAt, type Job } from './job';
import { TripSteps } from './trip-steps';

/** A job in the driver's list. The current trip leads with its next stop. */
export function JobCard({ job }: { job: Job }): ReactElement {
  const formatter = useFormatter();
  const isCurrent = isInGroup(job.status, 'onTheRoad');
  const isDelivered = job.status === 'delivered';

  return (
    <Card onPress={() => router.push(`/trips/${job.id}`)}>
      <SplitRow>
        <Row wrap>
          {isCurrent || isDelivered ? (
            <StatusPill status={job.status} />
          ) : (
            <Pill
              label={`Pickup ${formatter.formatShortDayTime(job.pickup.windowStart, job.pickup.timeZone)}`}
            />
          )}
          {job.unsentStatus !== null && <Pill label="Not sent yet" tone="warning" />}
        </Row>
        <Text variant="caption" tone="secondary">
          {job.reference}
        </Text>
      </SplitRow>
      {isDelivered ? (
        <SplitRow>
          <Text variant="bodyStrong">{formatRoute(job)}</Text>
          <Text variant="caption" tone="secondary">
            {formatter.formatShortDayTime(getDeliveredAt(job))}
          </Text>
        </SplitRow>
      ) : (
        <>
          {isCurrent ? <CurrentTripSummary job={job} /> : <DeliveryRoute delivery={job} hasStreets />}
          <SplitRow>
            <Text variant="caption" tone="secondary">
              {`${formatLoad(job, formatter)} · ${formatter.formatDistance(job.distanceKm, 0)}`}
            </Text>
            {job.booking && <Plate plate={job.booking.truck.plate} />}
          </SplitRow>
          <TemperatureLine delivery={job} />
        </>
      )}
    </Card>
  );
}

function CurrentTripSummary({ job }: { job: Job }): ReactElement {
  const formatter = useFormatter();
  const isTextLarge = useIsTextLarge();
  const kind = getCurrentStopKind(job);

  return (
    <>
      <Row>
        <Column gap="none" fill>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {formatAddress(job[kind])}
          </Text>
          <Text tone="secondary">{`${STOP_LABELS[kind]} · ${formatStopWindow(job[kind], formatter)}`}</Text>
        </Column>
        {!isTextLarge && <Icon icon={ChevronRight} tone="secondary" size={24} />}
      </Row>
      <TripSteps job={job} />
      <Divider />
    </>
  );
}
