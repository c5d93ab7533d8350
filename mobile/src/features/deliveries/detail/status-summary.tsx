import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type ReactElement, useState } from 'react';

import { useCompany } from '../../../sync/use-session';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, SplitRow } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Heading, Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { AlertNotices } from '../../alerts/alert-notices';
import { DeadlinePill } from '../../bookings/deadline-pill';
import { ArrivalHeadline } from '../../tracking/arrival-headline';
import { SignalText } from '../../tracking/signal-text';
import { StatusPill } from '../status-pill';
import { describeHeadline } from './headline';
import { EVENT_TITLES } from './timeline-items';

export function StatusSummary({ delivery, now }: { delivery: Delivery; now: Date }): ReactElement {
  const formatter = useFormatter();
  const isCarrier = useCompany().type === 'carrier';
  const { status, booking } = delivery;
  const headline = describeHeadline(delivery, { isCarrier, now, formatter });
  useEventAnnouncement(delivery);

  return (
    <Column>
      <Column gap="sm">
        <SplitRow>
          {isCarrier && status === 'requested' && booking ? (
            <DeadlinePill booking={booking} pickup={delivery.pickup} now={now} />
          ) : (
            <StatusPill status={status} booking={booking} />
          )}
          <SignalText delivery={delivery} />
        </SplitRow>
        {headline ? (
          <Column gap="xs">
            <Heading variant="title" tabular>
              {headline.title}
            </Heading>
            <Text variant="caption" tone="secondary">
              {headline.detail}
            </Text>
          </Column>
        ) : (
          <ArrivalHeadline delivery={delivery} />
        )}
      </Column>
      {headline?.warning && <Notice tone="warning" {...headline.warning} />}
      <AlertNotices delivery={delivery} now={now} />
    </Column>
  );
}

/** Tells a screen reader's user of each event that arrives while the screen is open. */
function useEventAnnouncement({ reference, timeline }: Delivery): void {
  const lastEvent = timeline.at(-1);
  const [initialEventId] = useState(lastEvent?.id);
  const isNew = lastEvent !== undefined && lastEvent.id !== initialEventId;
  useAnnouncement(isNew ? `${reference}: ${EVENT_TITLES[lastEvent.type]}` : undefined);
}
