import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { ApiError } from '../common/errors';
import type { Stop } from '../deliveries/stops.schemas';
import type { BookingState } from './bookings.schemas';

const RESPONSE_TIME_HOURS = 4;
const EXPIRY_DELAY_HOURS = 24;

const NEXT_STATES: Record<BookingState, readonly BookingState[]> = {
  pending: ['accepted', 'declined', 'expired', 'cancelled'],
  accepted: ['cancelled'],
  declined: [],
  cancelled: [],
  expired: [],
};

type Window = Pick<Stop, 'windowStart' | 'windowEnd'>;

export function assertBookingTransition(
  booking: { id: string; state: BookingState },
  nextState: BookingState,
): void {
  if (!NEXT_STATES[booking.state].includes(nextState)) {
    throw new ApiError(
      'invalid-transition',
      `Cannot change booking ${booking.id} state from "${booking.state}" to "${nextState}"`,
    );
  }
}

export function hasWindowEnded(window: Window, now: Date): boolean {
  return now >= new Date(window.windowEnd);
}

export function assertPickupWindowOpen(pickup: Window, now: Date): void {
  if (hasWindowEnded(pickup, now)) {
    throw new ApiError('pickup-window-ended', `The pickup window ended at ${pickup.windowEnd}`);
  }
}

export function calculateRespondBy(pickup: Window, requestedAt: Date): Date {
  return min([addHours(requestedAt, RESPONSE_TIME_HOURS), new Date(pickup.windowEnd)]);
}

export function calculateExpiry(respondBy: Date | string): Date {
  return addHours(new Date(respondBy), EXPIRY_DELAY_HOURS);
}

/** The time for which a delivery holds its truck. `end` is excluded. */
export interface HoldPeriod {
  start: Date;
  end: Date;
}

export function calculateHoldPeriod({ pickup, dropoff }: { pickup: Window; dropoff: Window }): HoldPeriod {
  return {
    start: new Date(pickup.windowStart),
    end: max([new Date(pickup.windowEnd), new Date(dropoff.windowEnd)]),
  };
}

export function getConfirmationFilename(reference: string): string {
  return `booking-${reference}.pdf`;
}
