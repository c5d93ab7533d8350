import type { CompanyType, Member, Role } from '@fleetbook/domain/companies/companies.schemas';

export const COMPANY_TYPE_LABELS: Record<CompanyType, string> = { shipper: 'Shipper', carrier: 'Carrier' };

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  dispatcher: 'Dispatcher',
  carrierManager: 'Manager',
  driver: 'Driver',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Everything, plus members and billing',
  dispatcher: 'Deliveries, bookings and invoices',
  carrierManager: 'Requests, fleet, jobs and invoices',
  driver: 'Own jobs only, without prices',
};

export function describeRole({ role, driverId }: Member): string {
  return role !== 'driver' && driverId !== null ? `${ROLE_LABELS[role]} and driver` : ROLE_LABELS[role];
}
