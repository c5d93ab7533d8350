import { ApiError } from '@fleetbook/domain/common/errors';
import type { Role } from '@fleetbook/domain/companies/companies.schemas';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
} from '@fleetbook/domain/notifications/notifications.schemas';

import type { Database, Transaction } from '../../database/database';
import type { AddressedMessage } from './notification';

export interface Recipient {
  uid: string;
  role: Role;
  preferences: NotificationPreferences;
}

export async function readRecipients(
  database: Database,
  audience: AddressedMessage['audience'],
): Promise<Recipient[]> {
  const members = await database
    .selectFrom('members')
    .leftJoin('notificationPreferences', 'notificationPreferences.memberId', 'members.id')
    .select(['members.id as uid', 'role', 'preferences'])
    .where('active', '=', true)
    .where((builder) =>
      'officeOf' in audience
        ? builder('companyId', '=', audience.officeOf).and('role', '!=', 'driver')
        : builder(
            'members.id',
            '=',
            builder
              .selectFrom('drivers')
              .select('drivers.memberId')
              .where('drivers.id', '=', audience.driverId),
          ),
    )
    .execute();
  return members.map((member) => ({
    ...member,
    preferences: member.preferences ?? DEFAULT_NOTIFICATION_PREFERENCES,
  }));
}

// Addresses are read when a message is sent, so a member who was removed in the meantime gets nothing.

export async function findEmailAddress(database: Database, memberUid: string): Promise<string | undefined> {
  const user = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('email')
    .where('members.id', '=', memberUid)
    .where('active', '=', true)
    .executeTakeFirst();
  return user?.email;
}

export async function readPushTokens(database: Database, memberUid: string): Promise<string[]> {
  const rows = await database
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.userId', 'members.userId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select('token')
    .where('members.id', '=', memberUid)
    .where('active', '=', true)
    .execute();
  return rows.map((row) => row.token);
}

export async function replacePushToken(
  transaction: Transaction,
  sessionId: string,
  token: string,
): Promise<void> {
  const session = await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', `Session ${sessionId} has ended`);

  await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
  await transaction
    .insertInto('pushTokens')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

export async function readPreferences(
  database: Database,
  memberId: string,
): Promise<NotificationPreferences> {
  const row = await database
    .selectFrom('notificationPreferences')
    .select('preferences')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row?.preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
}

export async function savePreferences(
  database: Database,
  memberId: string,
  preferences: NotificationPreferences,
): Promise<void> {
  await database
    .insertInto('notificationPreferences')
    .values({ memberId, preferences })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ preferences }))
    .execute();
}
