import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { hasPermission } from '@fleetbook/domain/companies/permissions';

import type { SessionState } from '../../sync/session';

export const ENTRY_ROUTES = ['(member)', 'setup', 'connecting', 'sign-in'] as const;

/** The one top-level route that the session allows. */
export function getEntryRoute({ status, profile }: SessionState): (typeof ENTRY_ROUTES)[number] {
  if (status !== 'signedIn') return 'sign-in';
  if (profile === null) return 'connecting';
  return profile.member === null ? 'setup' : '(member)';
}

interface RouteAccess {
  isShipper: boolean;
  isCarrierOffice: boolean;
  isOffice: boolean;
  /** True for a driver, and for an office member who also drives. */
  isDriver: boolean;
}

export function getRouteAccess(member: Member): RouteAccess {
  const isShipper = hasPermission(member, 'deliveries.manage');
  const isCarrierOffice = hasPermission(member, 'bookings.respond');
  return {
    isShipper,
    isCarrierOffice,
    isOffice: isShipper || isCarrierOffice,
    isDriver: member.role === 'driver' || member.driverId !== null,
  };
}

export function getHomePath(state: SessionState): string {
  const member = state.profile?.member;
  if (!member) return `/${getEntryRoute(state)}`;

  const { isShipper, isCarrierOffice } = getRouteAccess(member);
  if (isShipper) return '/deliveries';
  return isCarrierOffice ? '/requests' : '/today';
}
