import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { closeTrip, listVehicles } from '@fleetbook/mobile/src/features/tracking/tracking.api';

import { addDriver, addMember, createCarrier, createShipper } from '../../support/server/factories';

// The names of the actors. `shipper` and `carrier` are the admins, and `driver` is assigned to every job.
export const SHIPPER_OFFICE = ['dispatcher', 'shipper'];
export const CARRIER_OFFICE = ['manager', 'carrier'];
export const BOTH_OFFICES = [...SHIPPER_OFFICE, ...CARRIER_OFFICE];
export const JOB_PARTIES = ['driver', ...BOTH_OFFICES];
export const FOREIGN_ADMINS = ['foreignShipper', 'foreignCarrier'];
export const ALL_MEMBERS = ['unassignedDriver', 'foreignDriver', ...JOB_PARTIES, ...FOREIGN_ADMINS];
export const ALL_USERS = ['removedAdmin', ...ALL_MEMBERS];
export const EVERYONE = ['anonymous', ...ALL_USERS];

/** A shipper and a carrier with a member of each role. It is a valid `given` for the job factories. */
export async function createParties(server) {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const [dispatcher, manager, driver] = await Promise.all([
    addMember(shipper, { role: 'dispatcher' }),
    addMember(carrier, { role: 'carrierManager' }),
    addDriver(carrier),
  ]);
  return { server, shipper, carrier, dispatcher, manager, driver };
}

/** Returns the `parties` whose records the requests name, unrelated `foreignParties`, and every actor by name. */
export async function createActors(server) {
  const [parties, foreignParties] = await Promise.all([createParties(server), createParties(server)]);
  const removedAdmin = await addMember(parties.carrier, { role: 'admin' });
  await removeMember(parties.carrier, removedAdmin.member.uid);

  const actors = {
    ...parties,
    unassignedDriver: await addDriver(parties.carrier),
    foreignShipper: foreignParties.shipper,
    foreignCarrier: foreignParties.carrier,
    foreignDriver: foreignParties.driver,
    removedAdmin,
    anonymous: {},
  };
  return { parties, foreignParties, actors };
}

/** A driver has one trip at a time, so the previous request's trip must end first. */
export async function closeOpenTrips({ carrier }) {
  const { items } = await listVehicles(carrier);
  for (const { id } of items) await closeTrip(carrier, id, { reason: 'End of the test case' });
}
