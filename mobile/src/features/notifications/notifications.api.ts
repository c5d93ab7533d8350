import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  type NotificationPreferences,
  notificationPreferencesSchema,
  type PushTokenInput,
} from '@fleetbook/domain/notifications/notifications.schemas';

import type { ApiClient } from '../../sync/api-client';

export function getNotificationPreferences(client: ApiClient): Promise<NotificationPreferences> {
  return client.send({
    method: 'GET',
    path: '/v1/me/notification-preferences',
    responseSchema: notificationPreferencesSchema,
  });
}

export function updateNotificationPreferences(
  client: ApiClient,
  preferences: NotificationPreferences,
): Promise<NotificationPreferences> {
  return client.send({
    method: 'PUT',
    path: '/v1/me/notification-preferences',
    body: preferences,
    responseSchema: notificationPreferencesSchema,
  });
}

export function registerPushToken(client: ApiClient, input: PushTokenInput): Promise<object> {
  return client.send({
    method: 'PUT',
    path: '/v1/me/push-token',
    body: input,
    responseSchema: emptyResponseSchema,
  });
}
