import type { NotificationPreferences } from '@fleetbook/domain/notifications/notifications.schemas';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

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
  return useApiMutation(updateNotificationPreferences, {
    invalidates: [],
    getResultKey: () => PREFERENCES_KEY,
  });
}
