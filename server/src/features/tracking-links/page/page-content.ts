import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type DeliveryStatus, DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { calculateRoadDistanceKm } from '@fleetbook/domain/places/distance';
import { calculateLinkExpiry } from '@fleetbook/domain/tracking-links/link-expiry';
import { estimateArrival, type EstimatedDelivery } from '@fleetbook/domain/tracking/arrival-estimate';
import { getSignalState } from '@fleetbook/domain/tracking/signal-state';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';

import { formatNumber } from '../../../formats/numbers';
import { formatInZone, formatRelativeTime, formatWindow } from '../../../formats/times';

export type SharedDelivery = EstimatedDelivery &
  Pick<Delivery, 'reference' | 'orderNumber' | 'shipperName' | 'pickup' | 'dropoff' | 'locationSharing'> & {
    nearestTownName: string | undefined;
  };

interface TonedText {
  text: string;
  tone: 'neutral' | 'accent' | 'success' | 'warning';
}

/** Everything that the recipient sees. The template gets nothing else, so it cannot reveal more. */
export interface PageContent {
  reference: string;
  status: TonedText;
  headline: string;
  punctuality?: TonedText;
  explanation: string;
  pickupTown: string;
  dropoffTown: string;
  progressPercent: number;
  truck: 'live' | 'stale' | 'hidden';
  position?: { title: string; detail: string };
  steps: { title: string; time: string | undefined; state: 'done' | 'current' | 'upcoming' }[];
  facts: [label: string, value: string][];
  footnote: string;
}

type TimeFormatter = (instant: string | Date) => string;

const STATUS_PILLS: Partial<Record<DeliveryStatus, TonedText>> = {
  booked: { text: 'Truck booked', tone: 'neutral' },
  assigned: { text: 'Truck booked', tone: 'neutral' },
  atPickup: { text: 'At pickup', tone: 'accent' },
  inTransit: { text: 'On the way', tone: 'accent' },
  atDropoff: { text: 'Arrived', tone: 'accent' },
  delivered: { text: 'Delivered', tone: 'success' },
};

const STEP_TITLES = {
  atPickup: 'Truck at pickup',
  inTransit: 'Loaded',
  atDropoff: 'Truck at destination',
  delivered: 'Delivered',
};

export function createPageContent(delivery: SharedDelivery, now: Date): PageContent {
  const { status, pickup, dropoff, orderNumber } = delivery;
  const formatTime: TimeFormatter = (instant) => formatRelativeTime(instant, now, dropoff.timeZone);
  const expiry = calculateLinkExpiry(delivery);
  const facts: PageContent['facts'] = [
    ['Sent by', delivery.shipperName],
    ['Delivery window', formatWindow(dropoff)],
  ];

  return {
    reference: delivery.reference,
    status: STATUS_PILLS[status] ?? { text: 'Being planned', tone: 'neutral' },
    ...describeArrival(delivery, now, formatTime),
    pickupTown: `${pickup.city}, ${pickup.country}`,
    dropoffTown: `${dropoff.city}, ${dropoff.country}`,
    progressPercent: calculateProgressPercent(delivery),
    ...describeTruck(delivery, now, formatTime),
    steps: listSteps(delivery, formatTime),
    facts: orderNumber === null ? facts : [...facts, ['Order number', orderNumber]],
    footnote: `Times are local to ${dropoff.city}. ${expiry ? `This link works until ${formatTime(expiry)}.` : 'This page updates by itself.'}`,
  };
}

function describeArrival(
  delivery: SharedDelivery,
  now: Date,
  formatTime: TimeFormatter,
): Pick<PageContent, 'headline' | 'punctuality' | 'explanation'> {
  const { status, timeline, dropoff } = delivery;
  const deliveredAt = getStatusTime(timeline, 'delivered');
  if (deliveredAt) {
    return {
      headline: `Delivered ${formatTime(deliveredAt)}`,
      explanation: 'The goods have been handed over.',
    };
  }
  if (status === 'atDropoff') {
    return { headline: 'The truck has arrived', explanation: 'It is ready to be unloaded.' };
  }

  const estimate = estimateArrival(delivery, now);
  if (estimate === null) {
    return {
      headline: `Due ${formatInZone(dropoff.windowStart, dropoff.timeZone, 'EEE d MMM')}`,
      explanation:
        status === 'inTransit'
          ? 'There is no estimate without the truck’s current position.'
          : 'An estimate appears once the truck is at the pickup.',
    };
  }
  const { at, lateMinutes, remainingKm } = estimate;
  return {
    headline: `Arrives about ${formatTime(at)}`,
    punctuality: describePunctuality(lateMinutes),
    explanation: `${formatNumber(Math.round(remainingKm))} km to go · estimate`,
  };
}

function describePunctuality(lateMinutes: number): TonedText {
  if (lateMinutes === 0) return { text: 'On time', tone: 'success' };
  const [hours, minutes] = [Math.floor(lateMinutes / 60), lateMinutes % 60];
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'late'];
  return { text: parts.filter(Boolean).join(' '), tone: 'warning' };
}

function calculateProgressPercent({ status, lastPos, dropoff, distanceKm }: SharedDelivery): number {
  if (status === 'atDropoff' || status === 'delivered') return 100;
  if (lastPos === null) return 0;
  const coveredKm = distanceKm - calculateRoadDistanceKm(lastPos, dropoff);
  return coveredKm > 0 ? Math.round((100 * coveredKm) / distanceKm) : 0;
}

function describeTruck(
  delivery: SharedDelivery,
  now: Date,
  formatTime: TimeFormatter,
): Pick<PageContent, 'truck' | 'position'> {
  const { status, lastPos, nearestTownName } = delivery;
  if (status === 'atPickup' || status === 'atDropoff') return { truck: 'live' };
  if (lastPos === null || nearestTownName === undefined) return { truck: 'hidden' };

  const time = formatTime(lastPos.at);
  return getSignalState(delivery, lastPos, now) === 'live'
    ? { truck: 'live', position: { title: `Near ${nearestTownName}`, detail: `Updated ${time}` } }
    : {
        truck: 'stale',
        position: { title: `Last seen near ${nearestTownName}`, detail: `No signal since ${time}` },
      };
}

function listSteps({ status, timeline }: SharedDelivery, formatTime: TimeFormatter): PageContent['steps'] {
  return DRIVER_STATUSES.map((step) => {
    const at = getStatusTime(timeline, step);
    const reachedState = step === status && step !== 'delivered' ? 'current' : 'done';
    return { title: STEP_TITLES[step], time: at && formatTime(at), state: at ? reachedState : 'upcoming' };
  });
}
