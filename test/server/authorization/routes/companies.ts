import { createInvite } from '@fleetbook/mobile/src/features/companies/companies.api';

import { addDriverRecord, addMember, buildCompanyInput } from '../../../support/server/factories';
import { ALL_MEMBERS, ALL_USERS, CARRIER_OFFICE, FOREIGN_ADMINS } from '../actors';
import type { RouteTable } from '../route-table';

// The last admin can leave only after the other members. The foreign admins' colleagues stay.
const LEAVING_ORDER = [
  'unassignedDriver',
  'foreignDriver',
  'driver',
  'dispatcher',
  'manager',
  'shipper',
  'carrier',
];

async function createMemberRequest({ carrier }) {
  const { member } = await addMember(carrier, { role: 'carrierManager' });
  return { params: { id: member.uid } };
}

async function createInviteRequest({ carrier }) {
  const driver = await addDriverRecord(carrier);
  const invite = await createInvite(carrier, { role: 'driver', driverId: driver.id });
  return { params: { id: invite.id } };
}

export const ROUTES: RouteTable = {
  'GET /v1/me': { allowed: ALL_USERS },
  'PATCH /v1/me': { allowed: ALL_MEMBERS, createRequest: () => ({ body: { displayName: 'Ola Wójcik' } }) },
  'DELETE /v1/me': {
    allowed: ['removedAdmin', ...LEAVING_ORDER],
    refusalCodes: ['last-admin'],
    changesCaller: true,
  },
  'DELETE /v1/me/membership': { allowed: LEAVING_ORDER, refusalCodes: ['last-admin'], changesCaller: true },
  'PUT /v1/me/driver': {
    allowed: CARRIER_OFFICE,
    changesCaller: true,
    createRequest: async ({ carrier }) => ({ body: { driverId: (await addDriverRecord(carrier)).id } }),
  },
  'DELETE /v1/me/driver': { allowed: [...CARRIER_OFFICE, 'foreignCarrier'] },

  'POST /v1/companies': {
    allowed: ['removedAdmin'],
    refusalCodes: ['already-member'],
    changesCaller: true,
    createRequest: () => ({ body: buildCompanyInput() }),
  },
  'PATCH /v1/companies/:id': {
    allowed: ['carrier'],
    createRequest: ({ carrier }) => ({
      params: { id: carrier.company.id },
      body: { name: 'Nordtrans Cargo', address: carrier.company.address },
    }),
  },

  'GET /v1/members': { allowed: ['shipper', 'carrier', ...FOREIGN_ADMINS] },
  'POST /v1/members': {
    allowed: ['removedAdmin'],
    refusalCodes: ['already-member'],
    changesCaller: true,
    createRequest: async ({ shipper }) => {
      const { code } = await createInvite(shipper, { role: 'dispatcher' });
      return { body: { inviteCode: code, displayName: 'Ola Wójcik' } };
    },
  },
  'PATCH /v1/members/:id': {
    allowed: ['carrier'],
    createRequest: async (parties) => ({ ...(await createMemberRequest(parties)), body: { role: 'admin' } }),
  },
  'DELETE /v1/members/:id': { allowed: ['carrier'], createRequest: createMemberRequest },

  'GET /v1/invites': {
    allowed: ['shipper', ...CARRIER_OFFICE, ...FOREIGN_ADMINS],
    createRequest: createInviteRequest,
  },
  'POST /v1/invites': {
    allowed: CARRIER_OFFICE,
    // A shipper's admin can invite, but not a driver.
    refusalCodes: ['forbidden', 'not-found', 'invalid-input'],
    createRequest: async ({ carrier }) => ({
      body: { role: 'driver', driverId: (await addDriverRecord(carrier)).id },
    }),
  },
  'DELETE /v1/invites/:id': { allowed: CARRIER_OFFICE, createRequest: createInviteRequest },
};
