import type { AuthenticatedSession } from '../../context';
import type { Transaction } from '../../database/database';

/** The member rows stay, without a name, because timelines and pings refer to them. */
export async function eraseUser(
  transaction: Transaction,
  { userId, email }: AuthenticatedSession,
): Promise<void> {
  await transaction
    .updateTable('members')
    .set({ displayName: 'Former member' })
    .where('userId', '=', userId)
    .execute();
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** Also erases the copy of the name that a `driverChanged` timeline event holds. */
export async function eraseDriver(
  transaction: Transaction,
  carrierId: string,
  driverId: string,
): Promise<void> {
  const name = 'Former driver';
  await transaction
    .updateTable('drivers')
    .set({ name, licenceNo: '', phone: '', archived: true })
    .where('id', '=', driverId)
    .execute();
  await transaction
    .updateTable('timelineEvents')
    .set({ note: name })
    .where(
      'bookingId',
      'in',
      transaction.selectFrom('bookings').select('id').where('carrierId', '=', carrierId),
    )
    .where('type', '=', 'driverChanged')
    .where('driverId', '=', driverId)
    .execute();
}
