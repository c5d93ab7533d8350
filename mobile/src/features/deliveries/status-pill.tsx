import type { CurrentBooking } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { DeliveryStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { ReactElement } from 'react';

import { useCompany } from '../../sync/use-session';
import { Pill } from '../../ui/pill';
import type { Tone } from '../../ui/theme';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, { label: string; carrierLabel?: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  requested: { label: 'Waiting for carrier', carrierLabel: 'New request', tone: 'warning' },
  booked: { label: 'Waiting for driver', carrierLabel: 'Needs a driver', tone: 'warning' },
  assigned: { label: 'Assigned', tone: 'accent' },
  atPickup: { label: 'At pickup', tone: 'accent' },
  inTransit: { label: 'In transit', tone: 'accent' },
  atDropoff: { label: 'At drop-off', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const COUNTER_OFFER_APPEARANCE = {
  label: 'Counter-offer',
  carrierLabel: 'Offer sent',
  tone: 'warning',
} as const;

/** Words the status for the signed-in member's side of the booking. */
export function StatusPill({
  status,
  booking,
}: {
  status: DeliveryStatus;
  booking?: CurrentBooking | null;
}): ReactElement {
  const {
    label,
    carrierLabel = label,
    tone,
  } = booking?.quote?.counterPrice ? COUNTER_OFFER_APPEARANCE : APPEARANCE_BY_STATUS[status];
  return <Pill label={useCompany().type === 'carrier' ? carrierLabel : label} tone={tone} />;
}
