import type {
  NotificationPreferences,
  PushTokenInput,
} from '@fleetbook/domain/notifications/notifications.schemas';

import type { RequestContext, SessionContext } from '../../context';
import { readPreferences, replacePushToken, savePreferences } from './notifications.queries';

export function getPreferences({ database, member }: RequestContext): Promise<NotificationPreferences> {
  return readPreferences(database, member.uid);
}

export async function updatePreferences(
  { database, member }: RequestContext,
  preferences: NotificationPreferences,
): Promise<NotificationPreferences> {
  await savePreferences(database, member.uid, preferences);
  return preferences;
}

export function registerPushToken(
  { database, session }: SessionContext,
  { token }: PushTokenInput,
): Promise<void> {
  return database.transaction().execute((transaction) => replacePushToken(transaction, session.id, token));
}
