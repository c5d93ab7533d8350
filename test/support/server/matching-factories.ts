import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { addIsolatedDraft, moveNorth } from './capacity-factories';
import {
  addDraft,
  addDriver,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createShipper,
  getTimeAfter,
} from './factories';

/** A shipper, a carrier, and a draft that no other test's slot matches. */
export async function createIsolatedSearch(server, draftOverrides = {}) {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  return { shipper, carrier, draft: await addIsolatedDraft(shipper, draftOverrides) };
}

/** Overrides for `addDraft`: from `origin` to `destination`, with the pickup `startHours` from now. */
export function buildLane(server, origin, destination, startHours) {
  const buildStop = ({ lat, lng }, offsetHours) => ({
    lat,
    lng,
    windowStart: getTimeAfter(server, startHours + offsetHours),
    windowEnd: getTimeAfter(server, startHours + offsetHours + 2),
  });
  return { pickup: buildStop(origin, 0), dropoff: buildStop(destination, 10) };
}

/** Gives `carrier` delivered jobs. A late job's drop-off window has ended when the driver arrives. */
export async function addCarrierHistory(carrier, { onTimeCount, lateCount = 0 }) {
  const { server } = carrier;
  const [shipper, driver, truck] = await Promise.all([
    createShipper(server),
    addDriver(carrier),
    addTruck(carrier, { type: 'flatbed' }),
  ]);
  const slot = await addSlot(carrier, truck);
  const lateWindows = {
    pickup: { windowStart: getTimeAfter(server, -4) },
    dropoff: { windowStart: getTimeAfter(server, -3), windowEnd: getTimeAfter(server, -2) },
  };
  for (let index = 0; index < onTimeCount + lateCount; index += 1) {
    const deliveryInput = { truckType: 'flatbed', ...(index < lateCount ? lateWindows : {}) };
    await createJobInStatus(server, 'delivered', { shipper, carrier, driver, truck, slot, deliveryInput });
  }
}

/**
 * A Warsaw truck with an accepted `job` that ends in Berlin in 18 hours, and another shipper's
 * `draft` from `distanceKm` north of Berlin to Warsaw, which starts in `startHours`.
 */
export async function createReturnLoad(server, options = {}) {
  const { distanceKm = 8, startHours = 20, slot: slotOverrides, jobInput } = options;
  const carrier = options.carrier ?? (await createCarrier(server));
  const truck = await addTruck(carrier);
  const slot = await addSlot(carrier, truck, { acceptsReturnLoads: true, ...slotOverrides });
  const job = await createAssignedJob(server, { carrier, truck, slot, deliveryInput: jobInput });
  const shipper = await createShipper(server, { name: 'Spree Handel' });
  const lane = buildLane(server, moveNorth(PLACES.berlin, distanceKm), PLACES.warsaw, startHours);
  return { shipper, carrier, truck, slot, job, draft: await addDraft(shipper, lane) };
}
