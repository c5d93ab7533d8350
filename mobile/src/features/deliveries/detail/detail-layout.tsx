import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { hasReachedPickup } from '@fleetbook/domain/deliveries/delivery-status';
import type { ReactElement, ReactNode } from 'react';

import { Row } from '../../../ui/layout';
import { FloatingPill } from '../../../ui/pill';
import { MapScreen } from '../../../ui/screen/map-screen';
import { MapSheetContent } from '../../../ui/screen/map-sheet-content';
import { RequestInsights } from '../../bookings/request-insights';
import { JobInvoiceAction } from '../../invoices/job-invoice-action';
import { ShareButton } from '../../tracking-links/share-button';
import { DeliveryMap } from '../../tracking/delivery-map';
import { ProofCard } from '../../tracking/proof/proof-card';
import { ActionMenuButton, ActionRows, type DeliveryAction } from './actions';
import { BookingCard } from './booking-card';
import { DeliveryFacts } from './delivery-facts';
import { DeliveryTimeline } from './delivery-timeline';
import { StatusSummary } from './status-summary';
import { StopList } from './stop-list';
import { useConfirmationAction } from './use-confirmation-action';

/** How often deadlines are compared with the clock. */
export const REFRESH_INTERVAL_MS = 30_000;

interface DetailLayoutProps {
  delivery: Delivery;
  now: Date;
  /** The secondary actions. */
  actions: DeliveryAction[];
  /** The primary action, if the status has one. */
  footer: ReactNode;
}

/** The detail screen as both offices see it. Before the trip the stops come first, and then the timeline does. */
export function DetailLayout({
  delivery,
  now,
  actions: ownActions,
  footer,
}: DetailLayoutProps): ReactElement {
  const { status } = delivery;
  const confirmationAction = useConfirmationAction(delivery);
  const actions = confirmationAction ? [confirmationAction, ...ownActions] : ownActions;
  const isTimelineFirst = hasReachedPickup(status) || status === 'cancelled';

  return (
    <MapScreen
      renderMap={(padding) => <DeliveryMap delivery={delivery} edgePadding={padding} />}
      restingRatio={0.62}
      headerEnd={
        <Row>
          <FloatingPill label={delivery.reference} />
          <ShareButton delivery={delivery} now={now} />
          <ActionMenuButton title={delivery.reference} actions={actions} />
        </Row>
      }
      footer={footer}
    >
      <MapSheetContent>
        <StatusSummary delivery={delivery} now={now} />
        {status === 'delivered' && <JobInvoiceAction delivery={delivery} />}
        <ProofCard delivery={delivery} variant="muted" />
        <BookingCard delivery={delivery} />
        <RequestInsights delivery={delivery} />
        {isTimelineFirst && <DeliveryTimeline delivery={delivery} now={now} />}
        <StopList delivery={delivery} />
        <DeliveryFacts delivery={delivery} />
        {!isTimelineFirst && <DeliveryTimeline delivery={delivery} now={now} hasTitle />}
        <ActionRows actions={actions} />
        {status !== 'delivered' && <JobInvoiceAction delivery={delivery} />}
      </MapSheetContent>
    </MapScreen>
  );
}
