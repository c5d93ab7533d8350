import type { ServerContext } from '../context';
import { sweepUnansweredRequests } from '../features/bookings/bookings.jobs';

type JobHandler = (context: ServerContext, payload: unknown) => Promise<void>;

/** Work that a transaction enqueues. A failed task is retried with backoff. */
export const TASKS: Record<string, JobHandler> = {};

/** Periodic work. A sweep finds what is due in the tables, so a killed worker strands nothing. */
export const SWEEPS: Record<string, JobHandler> = {
  sweepUnansweredRequests,
};
