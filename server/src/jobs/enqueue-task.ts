import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Message, Notification } from '../features/notifications/notification';

/** With graphile-worker's exponential backoff, 12 attempts span about 15 hours. */
const MAX_ATTEMPT_COUNT = 12;

export interface TaskPayloads {
  dispatchNotification: Notification;
  sendPush: { memberUid: string; channelId: string; message: Message };
  sendEmail: { memberUid: string; message: Message };
  checkCapacityAlerts: { slotId: string };
  checkPushReceipts: { tokensByReceiptId: Record<string, string> };
}

/** Inside a transaction, the task exists only if the transaction commits. */
export async function enqueueTask<Name extends keyof TaskPayloads>(
  database: Database,
  name: Name,
  payload: TaskPayloads[Name],
  delayMinutes = 0,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(mins => ${delayMinutes}), max_attempts => ${MAX_ATTEMPT_COUNT}
    )
  `.execute(database);
}
