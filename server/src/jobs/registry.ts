import type { ServerContext } from '../context';
import { sweepAlerts } from '../features/alerts/alerts.jobs';
import { sweepExpiredCredentials } from '../features/auth/auth.jobs';
import { sweepUnansweredRequests } from '../features/bookings/bookings.jobs';
import { checkCapacityAlerts } from '../features/capacity/capacity.jobs';
import { sweepExpiredImports } from '../features/imports/imports.jobs';
import { sweepOverdueInvoices } from '../features/invoices/invoices.jobs';
import { sendEmail } from '../features/notifications/email.jobs';
import { dispatchNotification } from '../features/notifications/notifications.jobs';
import { checkPushReceipts, sendPush } from '../features/notifications/push.jobs';
import { sweepPendingPayments } from '../features/payments/payments.jobs';
import { sweepExpiredPings } from '../features/tracking/tracking.jobs';
import type { TaskPayloads } from './enqueue-task';
import { unlockAbandonedTasks } from './unlock-abandoned-tasks';

type Tasks = {
  [Name in keyof TaskPayloads]: (context: ServerContext, payload: TaskPayloads[Name]) => Promise<void>;
};

/** Work that `enqueueTask` queues. A failed task is retried with backoff. */
export const TASKS: Tasks = {
  dispatchNotification,
  sendPush,
  sendEmail,
  checkPushReceipts,
  checkCapacityAlerts,
};

/** Periodic work. A sweep finds what is due in the tables, so a killed worker loses no work. */
export const SWEEPS: Record<string, (context: ServerContext) => Promise<void>> = {
  sweepExpiredCredentials,
  sweepUnansweredRequests,
  sweepAlerts,
  sweepExpiredPings,
  sweepExpiredImports,
  sweepOverdueInvoices,
  sweepPendingPayments,
  unlockAbandonedTasks,
};
