import { addDriverRecord, addSlot, addTruck } from '../../../support/server/factories';
import { CARRIER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

const ANY_CARRIER_OFFICE = [...CARRIER_OFFICE, 'foreignCarrier'];

/** The four routes of a fleet record. `buildInput` returns the body of its create. */
function createRecordRoutes(url, addRecord, buildInput, update): RouteTable {
  const createRequest = async ({ carrier }) => ({ params: { id: (await addRecord(carrier)).id } });
  return {
    [`GET ${url}`]: { allowed: ANY_CARRIER_OFFICE, createRequest },
    [`GET ${url}/:id`]: { allowed: CARRIER_OFFICE, createRequest },
    [`POST ${url}`]: {
      allowed: ANY_CARRIER_OFFICE,
      createRequest: async ({ carrier }) => ({ body: await buildInput(carrier) }),
    },
    [`PATCH ${url}/:id`]: {
      allowed: CARRIER_OFFICE,
      createRequest: async (parties) => ({ ...(await createRequest(parties)), body: update }),
    },
  };
}

async function addTruckWithSlot(carrier) {
  return addSlot(carrier, await addTruck(carrier));
}

async function buildSlotInput(carrier) {
  const { id, ...input } = await addTruckWithSlot(carrier);
  return input;
}

const slotRoutes = createRecordRoutes('/v1/slots', addTruckWithSlot, buildSlotInput, { ratePerKm: '1.50' });

export const ROUTES: RouteTable = {
  ...createRecordRoutes(
    '/v1/trucks',
    addTruck,
    () => ({ plate: crypto.randomUUID().slice(0, 8), type: 'van', payloadKg: 1200 }),
    { payloadKg: 9000 },
  ),
  ...createRecordRoutes(
    '/v1/drivers',
    addDriverRecord,
    () => ({ name: 'Piotr Sowa', licenceNo: '04321/19/1465', phone: '+48 602 345 678' }),
    { name: 'Piotr Sowa' },
  ),
  ...slotRoutes,
  'POST /v1/slots': { ...slotRoutes['POST /v1/slots'], allowed: CARRIER_OFFICE },
  'DELETE /v1/slots/:id': slotRoutes['GET /v1/slots/:id'],
};
