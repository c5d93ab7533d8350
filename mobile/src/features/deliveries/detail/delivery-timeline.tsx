import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { Timeline } from '../../../ui/timeline';
import { ProblemPhoto } from '../../problems/problem-photo';
import { DetailSection } from './detail-section';
import { createTimelineItems } from './timeline-items';

interface DeliveryTimelineProps {
  delivery: Delivery;
  now: Date;
  /** Directly under the headline it needs none. */
  hasTitle?: boolean;
}

export function DeliveryTimeline({
  delivery,
  now,
  hasTitle = false,
}: DeliveryTimelineProps): ReactElement | null {
  const items = createTimelineItems(delivery, now, useFormatter());
  if (items.length === 0) return null;

  const timeline = (
    <Timeline
      items={items.map((item) => ({
        ...item,
        content: <ProblemPhoto delivery={delivery} eventId={item.key} />,
      }))}
    />
  );
  return hasTitle ? <DetailSection title="Timeline">{timeline}</DetailSection> : timeline;
}
