import type { NotificationPreferences } from '@fleetbook/domain/notifications/notifications.schemas';
import { type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApiMutation } from '../../sync/use-api-mutation';
import { useApiQuery } from '../../sync/use-api-query';
import { getNotificationPreferences, updateNotificationPreferences } from './notifications.api';

const PREFERENCES_KEY = ['members', 'notificationPreferences'] as const;

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  return useApiQuery(PREFERENCES_KEY, getNotificationPreferences);
}

export function useUpdateNotificationPreferences(): UseMutationResult<
  NotificationPreferences,
  Error,
  NotificationPreferences
> {
  const queryClient = useQueryClient();
  return useApiMutation(updateNotificationPreferences, {
    invalidates: [],
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_KEY, preferences),
  });
}
