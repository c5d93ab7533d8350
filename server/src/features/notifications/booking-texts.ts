import type { BookingNotification } from './notification';

export interface BookingFacts {
  shipperName: string;
  carrierName: string;
  driverName: string;
  plate: string;
  price: string;
  /** The carrier's other price, or `price` when it made no counter-offer. */
  counterPrice: string;
  pickupCity: string;
  dropoffCity: string;
  pickupWindow: string;
  dropoffWindow: string;
  arrivalTime: string | undefined;
  problemLabel: string | undefined;
  note: string | null;
  /** The reason that the member gave, with a leading space, or an empty string. */
  reason: string;
}

export type MessageText = [title: string, body: string];

/** A party without a text is not notified. A driver's text never has the price. */
export type BookingTexts = Partial<Record<'shipper' | 'carrier' | 'driver' | 'replacedDriver', MessageText>>;

function createTextsForAll(text: MessageText): BookingTexts {
  return { shipper: text, carrier: text, driver: text };
}

function createTextsForOffices(text: MessageText): BookingTexts {
  return { shipper: text, carrier: text };
}

export function getBookingTexts(type: BookingNotification['type'], facts: BookingFacts): BookingTexts {
  const {
    shipperName,
    carrierName,
    driverName,
    plate,
    price,
    pickupCity,
    dropoffCity,
    pickupWindow,
    reason,
  } = facts;
  const newJob: MessageText = ['New job', `Pickup in ${pickupCity}, ${pickupWindow}, with ${plate}.`];
  const cancelledJob: MessageText = ['Job cancelled', `Do not go to the pickup in ${pickupCity}.`];
  const reassignedJob: MessageText = ['Job reassigned', 'This job is no longer yours.'];

  switch (type) {
    case 'requested':
      return {
        carrier: ['New request', `${shipperName} asks for ${plate} at ${price}. Pickup ${pickupWindow}.`],
      };
    case 'accepted':
      return {
        shipper: ['Booking accepted', `${carrierName} is sending ${driverName} in ${plate}.`],
        driver: newJob,
      };
    case 'countered':
      return {
        shipper: ['Counter-offer', `${carrierName} can do it for ${facts.counterPrice} instead of ${price}.`],
      };
    case 'counterAccepted':
      return { carrier: ['Counter-offer accepted', `${shipperName} booked ${plate} for ${price}.`] };
    case 'counterDeclined':
      return { carrier: ['Counter-offer declined', `${shipperName} will not pay ${facts.counterPrice}.`] };
    case 'counterExpired': {
      const text: MessageText = [
        'Counter-offer expired',
        `The offer of ${facts.counterPrice} was not answered in time.`,
      ];
      return { shipper: text, carrier: text };
    }
    case 'declined':
      return { shipper: ['Request declined', `${carrierName} cannot take this delivery.${reason}`] };
    case 'requestOverdue':
      return {
        shipper: [
          'No reply yet',
          `${carrierName} has not replied. You can withdraw the request and find another truck.`,
        ],
        carrier: ['Reply overdue', `${shipperName} is still waiting for your answer.`],
      };
    case 'expired':
      return {
        shipper: ['Request expired', `${carrierName} did not reply. The delivery is a draft again.`],
        carrier: ['Request expired', `The request from ${shipperName} was not answered in time.`],
      };
    case 'bookingCancelled':
    case 'cancelled':
      return {
        carrier: ['Booking cancelled', `${shipperName} no longer needs ${plate}.`],
        driver: cancelledJob,
        // Only a company's closure gives a reason. Any other cancellation is the shipper's own.
        shipper: reason === '' ? undefined : ['Booking cancelled', `The delivery is a draft again.${reason}`],
      };
    case 'handedBack':
      return {
        shipper: [
          'Find another truck',
          `${carrierName} handed this delivery back. It is a draft again.${reason}`,
        ],
        carrier: ['Job handed back', `The job went back to ${shipperName}, and ${plate} is free.${reason}`],
        driver: cancelledJob,
      };
    case 'driverChanged':
      return {
        shipper: ['Driver changed', `${driverName} now drives this delivery.`],
        driver: newJob,
        replacedDriver: reassignedJob,
      };
    case 'driverRemoved':
      return {
        shipper: [
          'Waiting for a driver',
          `${carrierName} is choosing another driver. The truck stays booked.`,
        ],
        carrier: ['Choose a driver', `This job has no driver. Pickup ${pickupWindow}.`],
        driver: reassignedJob,
      };
    case 'truckChanged':
      return {
        shipper: ['Truck changed', `${carrierName} is sending ${plate}. The price stays the same.`],
        driver: ['Truck changed', `Take ${plate} for this job.`],
      };
    case 'atPickup':
      return createTextsForAll(['Arrived at pickup', `${driverName} is at the pickup in ${pickupCity}.`]);
    case 'inTransit':
      return createTextsForAll(['Loaded', `${driverName} is on the way to ${dropoffCity}.`]);
    case 'atDropoff':
      return createTextsForAll([
        'Arrived at drop-off',
        `${driverName} is at the drop-off in ${dropoffCity}.`,
      ]);
    case 'delivered':
      return createTextsForAll(['Delivered', `The cargo was handed over in ${dropoffCity}.`]);
    case 'arrivalUndone':
      return createTextsForAll(['Arrival undone', `${driverName} has not arrived at the pickup yet.`]);
    case 'notDelivered':
      return createTextsForAll([
        'Not delivered',
        `${carrierName} closed the trip without delivering.${reason}`,
      ]);
    case 'lateDriverReport':
      return createTextsForOffices([
        'Check with the driver',
        `${driverName} reported progress after this job was cancelled or reassigned.`,
      ]);
    case 'problemReported':
      return createTextsForOffices([
        `Problem: ${facts.problemLabel}`,
        facts.note === null ? `${driverName} reported it, in ${plate}.` : `${driverName}: ${facts.note}`,
      ]);
    case 'problemResolved':
      return {};
    case 'pickupMissed':
      return createTextsForOffices([
        'Pickup missed',
        `The window was ${pickupWindow}, and ${plate} has not arrived.`,
      ]);
    case 'late':
      return createTextsForOffices([
        'Running late',
        facts.arrivalTime === undefined
          ? `The drop-off window was ${facts.dropoffWindow}, and ${plate} has not arrived.`
          : `Estimated arrival ${facts.arrivalTime}. The drop-off window is ${facts.dropoffWindow}.`,
      ]);
    case 'silent':
      return createTextsForOffices([
        'No signal',
        `${driverName}'s phone has sent no position for 30 minutes.`,
      ]);
  }
}
