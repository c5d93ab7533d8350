import type { Transaction } from '../../database/database';
import { enqueueTask } from '../../jobs/enqueue-task';
import type { Notification } from './notification';

export function enqueueNotification(transaction: Transaction, notification: Notification): Promise<void> {
  return enqueueTask(transaction, 'dispatchNotification', notification);
}
