import type { CompanyType, Member, Role } from '@fleetbook/domain/companies/companies.schemas';

export const COMPANY_TYPE_LABELS: Record<CompanyType, string> = { shipper: 'Shipper', carrier: 'Carrier' };

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  dispatcher: 'Dispatcher',
  carrierManager: 'Manager',
  driver: 'Driver',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Does everything, and manages members and billing details',
  dispatcher: 'Books trucks, follows deliveries and pays invoices',
  carrierManager: 'Answers requests, runs the fleet and sends invoices',
  driver: 'Sees only their own jobs, and never prices',
};

export function describeRole({ role, driverId }: Member): string {
  return role !== 'driver' && driverId !== null ? `${ROLE_LABELS[role]} and driver` : ROLE_LABELS[role];
}
