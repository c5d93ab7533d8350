import type {
  DriverLink,
  Member,
  Profile,
  ProfileUpdate,
} from '@fleetbook/domain/companies/companies.schemas';
import type { UseMutationResult } from '@tanstack/react-query';

import { useApiMutation } from '../../sync/use-api-mutation';
import { useSignOut } from '../auth/use-sign-out';
import {
  deleteAccount,
  deleteAllSessions,
  leaveCompany,
  linkDriver,
  unlinkDriver,
  updateProfile,
} from './account.api';

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  return useApiMutation(updateProfile, { invalidates: ['profile', 'members'] });
}

export function useLinkDriver(): UseMutationResult<Member, Error, DriverLink> {
  return useApiMutation(linkDriver, { invalidates: ['profile', 'members', 'drivers', 'deliveries'] });
}

export function useUnlinkDriver(): UseMutationResult<Member, Error, void> {
  return useApiMutation(unlinkDriver, { invalidates: ['profile', 'members', 'drivers', 'deliveries'] });
}

export function useLeaveCompany(): UseMutationResult<object, Error, void> {
  return useApiMutation(leaveCompany, { invalidates: ['profile'] });
}

export function useSignOutEverywhere(): UseMutationResult<object, Error, void> {
  const signOut = useSignOut();
  return useApiMutation(deleteAllSessions, { invalidates: [], onSuccess: () => void signOut() });
}

export function useDeleteAccount(): UseMutationResult<object, Error, void> {
  const signOut = useSignOut();
  return useApiMutation(deleteAccount, { invalidates: [], onSuccess: () => void signOut() });
}
