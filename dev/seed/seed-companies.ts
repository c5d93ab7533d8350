import { randomInt } from 'node:crypto';

import type { CompanyInput, InviteInput } from '@fleetbook/domain/companies/companies.schemas';
import type { Slot } from '@fleetbook/domain/fleet/slots.schemas';
import type { TruckType } from '@fleetbook/domain/fleet/trucks.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import {
  createCompany,
  createInvite,
  joinCompany,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { createDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { createSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { createTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';

import { type ServerAddress, signIn } from '../sign-in';
import { getDateAfter } from './seed-dates';

export interface DemoDriver {
  id: string;
  client: ApiClient;
}

export interface DemoTruck {
  carrier: ApiClient;
  type: TruckType;
  slot: Slot;
}

export async function seedCompany(
  server: ServerAddress,
  email: string,
  input: CompanyInput,
): Promise<ApiClient> {
  const admin = await signIn(server, email);
  await createCompany(admin, input);
  return admin;
}

export async function seedMember(
  admin: ApiClient,
  email: string,
  displayName: string,
  invite: InviteInput,
): Promise<ApiClient> {
  const { code } = await createInvite(admin, invite);
  const member = await signIn({ url: admin.baseUrl }, email);
  await joinCompany(member, { inviteCode: code, displayName });
  return member;
}

export async function seedDriverRecord(carrier: ApiClient, name: string): Promise<string> {
  const { id } = await createDriver(carrier, {
    name,
    licenceNo: `0${randomInt(1000, 9999)}/18/1465`,
    phone: `+48 555 01${randomInt(10)} ${randomInt(100, 999)}`,
  });
  return id;
}

export async function seedDriver(carrier: ApiClient, name: string, email: string): Promise<DemoDriver> {
  const id = await seedDriverRecord(carrier, name);
  return { id, client: await seedMember(carrier, email, name, { role: 'driver', driverId: id }) };
}

/** Adds a truck with one published slot, from two months ago until a month from now. */
export async function seedTruck(
  carrier: ApiClient,
  [plate, type, payloadKg]: [plate: string, type: TruckType, payloadKg: number],
  [base, ratePerKm, minCharge]: [base: Place, ratePerKm: string, minCharge: string],
): Promise<DemoTruck> {
  const truck = await createTruck(carrier, { plate, type, payloadKg });
  const slot = await createSlot(carrier, {
    truckId: truck.id,
    from: getDateAfter(new Date(), -60),
    to: getDateAfter(new Date(), 30),
    baseLat: base.lat,
    baseLng: base.lng,
    baseName: base.name,
    ratePerKm,
    minCharge,
    published: true,
  });
  return { carrier, type, slot };
}
