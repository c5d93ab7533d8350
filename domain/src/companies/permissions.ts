import { ApiError } from '../common/errors';
import type { CompanyType, Role } from './companies.schemas';

const OFFICE_ROLES = ['admin', 'dispatcher', 'carrierManager'] as const;

const GRANTS = {
  'company.manage': { companyTypes: ['shipper', 'carrier'], roles: ['admin'] },
  'deliveries.manage': { companyTypes: ['shipper'], roles: OFFICE_ROLES },
  'fleet.manage': { companyTypes: ['carrier'], roles: OFFICE_ROLES },
  'bookings.respond': { companyTypes: ['carrier'], roles: OFFICE_ROLES },
  'prices.read': { companyTypes: ['shipper', 'carrier'], roles: OFFICE_ROLES },
  'problems.resolve': { companyTypes: ['shipper', 'carrier'], roles: OFFICE_ROLES },
  'invoices.manage': { companyTypes: ['carrier'], roles: OFFICE_ROLES },
  'invoices.pay': { companyTypes: ['shipper'], roles: OFFICE_ROLES },
} satisfies Record<string, { companyTypes: readonly CompanyType[]; roles: readonly Role[] }>;

type Permission = keyof typeof GRANTS;

interface Actor {
  role: Role;
  companyType: CompanyType;
}

export function hasPermission(actor: Actor, permission: Permission): boolean {
  const { companyTypes, roles } = GRANTS[permission];
  return companyTypes.some((type) => type === actor.companyType) && roles.some((role) => role === actor.role);
}

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!hasPermission(actor, permission)) {
    throw new ApiError(
      'forbidden',
      `Role "${actor.role}" of a ${actor.companyType} lacks permission "${permission}"`,
    );
  }
}
