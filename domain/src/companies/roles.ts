import { ApiError, createFieldError } from '../common/errors';
import type { CompanyType, Member, Role } from './companies.schemas';

export const ROLES_BY_COMPANY_TYPE: Record<CompanyType, readonly Role[]> = {
  shipper: ['dispatcher', 'admin'],
  carrier: ['driver', 'carrierManager', 'admin'],
};

export function assertRoleFitsCompany(role: Role, companyType: CompanyType): void {
  if (!ROLES_BY_COMPANY_TYPE[companyType].includes(role)) {
    throw createFieldError('role', `A ${companyType} does not have this role`);
  }
}

/** Refuses to take the admin role from `member` unless `otherRoles`, those of the other members, include it. */
export function assertNotLastAdmin(member: Member, otherRoles: readonly Role[]): void {
  if (member.role === 'admin' && !otherRoles.includes('admin')) {
    throw new ApiError('last-admin', `Member ${member.uid} is the last admin of company ${member.companyId}`);
  }
}
