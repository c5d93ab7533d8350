import type { Company } from '@fleetbook/domain/companies/companies.schemas';
import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { formatTemperatureRange } from '@fleetbook/domain/deliveries/temperature-range';
import { FREE_WAITING_HOURS } from '@fleetbook/domain/waiting/waiting-time';

import { formatMoney, formatNumber } from '../../formats/numbers';
import { formatDateTime } from '../../formats/times';
import { createDocument } from '../../pdf/create-document';
import { COLORS, drawDivider, writeRow } from '../../pdf/layout';
import { createColumn, writeLetterhead } from '../../pdf/letterhead';
import { writeRoute } from '../../pdf/route';

const TITLE = 'Booking confirmation';
const ROW_PADDING = 8;

interface Confirmation {
  delivery: Delivery;
  booking: CurrentBooking;
  quote: NonNullable<CurrentBooking['quote']>;
  carrier: Company;
  shipper: Company;
}

type Term = [label: string, value: string | null | undefined];

function listStopTerms(
  label: string,
  { windowStart, windowEnd, timeZone, contactName, contactPhone }: Stop,
): Term[] {
  return [
    [
      `${label} window`,
      `${formatDateTime(windowStart, timeZone)} to ${formatDateTime(windowEnd, timeZone)}, local time`,
    ],
    [`${label} contact`, [contactName, contactPhone].filter(Boolean).join(', ')],
  ];
}

function listTerms({ delivery, booking: { id, truck, driver }, quote, carrier }: Confirmation): Term[] {
  const acceptance = delivery.timeline.find((event) => event.bookingId === id && event.type === 'accepted');
  return [
    ['Accepted', acceptance && `${formatDateTime(acceptance.at, carrier.timeZone)}, the carrier's time`],
    ['Order number', delivery.orderNumber],
    ...listStopTerms('Pickup', delivery.pickup),
    ...listStopTerms('Drop-off', delivery.dropoff),
    ['Truck', `${truck.plate}, ${truck.type}, payload ${formatNumber(truck.payloadKg)} kg`],
    ['Temperature', formatTemperatureRange(delivery)],
    [
      'Driver',
      driver ? [driver.name, driver.phone].filter(Boolean).join(', ') : 'To be named by the carrier',
    ],
    ['Price', `${formatMoney(quote.price, quote.currency)} before tax`],
    [
      'Waiting time',
      quote.waitingRatePerHour === null
        ? 'Not charged'
        : `${formatMoney(quote.waitingRatePerHour, quote.currency)} an hour after ${FREE_WAITING_HOURS} free hours at each stop, counted from the later of the arrival and the window's start, in whole quarter hours. Not charged after a late arrival.`,
    ],
    ["Carrier's note", quote.isNegotiated ? quote.counterNote : null],
    [
      'Changes',
      'Until the arrival at pickup, the shipper can cancel, and the carrier can change the driver, send another fitting truck at the same price, or hand the job back.',
    ],
  ];
}

export function drawConfirmation(confirmation: Confirmation): Promise<Buffer> {
  const { delivery, quote, carrier, shipper } = confirmation;
  const frame = {
    title: TITLE,
    author: carrier.name,
    footer: `${TITLE} · ${delivery.reference}`,
    barColor: COLORS.brand,
  };

  return createDocument(frame, (document) => {
    writeLetterhead(document, {
      title: 'Confirmation',
      reference: delivery.reference,
      summary: [
        { text: formatMoney(quote.price, quote.currency), style: 'title' },
        { text: 'Agreed price. This is not an invoice.', style: 'secondary' },
      ],
      parties: [
        ['Carrier', carrier],
        ['Shipper', shipper],
      ],
    });
    writeRoute(document, confirmation);

    for (const [label, value] of listTerms(confirmation)) {
      if (!value) continue;
      writeRow(document, [
        createColumn(0, 1, [{ text: label, style: 'secondary' }]),
        createColumn(1, 3, [{ text: value, style: 'body' }]),
      ]);
      document.y += ROW_PADDING;
      drawDivider(document);
      document.y += ROW_PADDING;
    }
  });
}
