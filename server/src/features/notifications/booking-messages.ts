import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';

import type { Database } from '../../database/database';
import { formatMoney } from '../../formats/numbers';
import { formatDayTime, formatWindow } from '../../formats/times';
import { getBookingTexts, type MessageText } from './booking-texts';
import type { AddressedMessage, BookingNotification, Message } from './notification';

type EventType = BookingNotification['type'];

const TRIP_EVENT_TYPES: readonly EventType[] = [
  ...DRIVER_STATUSES,
  'arrivalUndone',
  'notDelivered',
  'lateDriverReport',
  'problemReported',
  'pickupMissed',
  'late',
  'silent',
];

/** After these events the driver can no longer open the job. */
const JOB_ENDING_EVENT_TYPES: readonly EventType[] = [
  'bookingCancelled',
  'handedBack',
  'cancelled',
  'driverRemoved',
  'notDelivered',
];

export async function createBookingMessages(
  database: Database,
  notification: BookingNotification,
): Promise<AddressedMessage[]> {
  const { type, bookingId, driverIds, note, problemType, estimatedArrival } = notification;
  const [driverId, replacedDriverId] = driverIds;
  const job = await database
    .selectFrom('bookings')
    .innerJoin('deliveries', 'deliveries.id', 'bookings.deliveryId')
    .innerJoin('companies as shipper', 'shipper.id', 'bookings.shipperId')
    .innerJoin('companies as carrier', 'carrier.id', 'bookings.carrierId')
    .innerJoin('trucks', 'trucks.id', 'bookings.truckId')
    .leftJoin('drivers', (join) => join.on('drivers.id', '=', driverId ?? null))
    .select([
      'deliveryId',
      'bookings.shipperId',
      'bookings.carrierId',
      'price',
      'counterPrice',
      'bookings.currency',
      'plate',
    ])
    .select([
      'reference',
      'pickup',
      'dropoff',
      'cargo',
      'createdBy',
      'deliveries.bookingId as currentBookingId',
    ])
    .select(['shipper.name as shipperName', 'carrier.name as carrierName', 'drivers.name as driverName'])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirst();
  // The shipper has deleted the draft since the event.
  if (!job) return [];

  const { deliveryId, reference, pickup, dropoff } = job;
  const texts = getBookingTexts(type, {
    ...job,
    driverName: job.driverName ?? 'The driver',
    price: formatMoney(job.price, job.currency),
    counterPrice: formatMoney(job.counterPrice ?? job.price, job.currency),
    pickupCity: pickup.city,
    dropoffCity: dropoff.city,
    pickupWindow: formatWindow(pickup),
    dropoffWindow: formatWindow(dropoff),
    arrivalTime: estimatedArrival && formatDayTime(estimatedArrival, dropoff.timeZone),
    problemLabel: problemType && PROBLEM_LABELS[problemType],
    note,
    reason: note === null ? '' : ` Reason: ${note}`,
  });
  const isStatus = DRIVER_STATUSES.some((status) => status === type);
  const createMessage = ([title, body]: MessageText, path: string): Message => ({
    title: `${title} · ${reference} ${pickup.city} → ${dropoff.city}`,
    body,
    facts: [
      ['Pickup', describeStop(pickup)],
      ['Drop-off', describeStop(dropoff)],
      ['Cargo', job.cargo],
    ],
    path,
    data: isStatus ? { type: 'status', deliveryId, status: type } : { type, deliveryId },
  });

  const deliveryPath = `/deliveries/${deliveryId}`;
  const carrierPath = job.currentBookingId === bookingId ? deliveryPath : '/jobs';
  const driverPath = JOB_ENDING_EVENT_TYPES.includes(type) ? '/today' : `/trips/${deliveryId}`;
  // Drivers come first: an office member who drives the job gets the driver's message only.
  const parties = [
    { text: texts.driver, path: driverPath, audience: driverId && { driverId } },
    {
      text: texts.replacedDriver,
      path: '/today',
      audience: replacedDriverId && { driverId: replacedDriverId },
    },
    { text: texts.carrier, path: carrierPath, audience: { officeOf: job.carrierId } },
    {
      text: texts.shipper,
      path: deliveryPath,
      audience: { officeOf: job.shipperId },
      deliveryCreatorUid: job.createdBy,
    },
  ];
  const category = TRIP_EVENT_TYPES.includes(type) ? 'trips' : 'bookings';
  return parties.flatMap(({ text, path, audience, deliveryCreatorUid }) =>
    text && audience ? { message: createMessage(text, path), category, audience, deliveryCreatorUid } : [],
  );
}

function describeStop(stop: Stop): string {
  const address = stop.address.includes(stop.city) ? stop.address : `${stop.address}, ${stop.city}`;
  return `${address}\n${formatWindow(stop)}`;
}
