import type { Delivery } from '../deliveries/deliveries.schemas';
import { DRIVER_STATUSES, isInGroup } from '../deliveries/delivery-status';
import type { TimelineEvent } from '../deliveries/timeline.schemas';
import type { Problem, ProblemType } from './problems.schemas';

/** The trip's next status closes these. The others concern the cargo, and stay open. */
const TRANSIENT_TYPES: readonly ProblemType[] = ['delay', 'breakdown', 'siteClosed'];

export interface ProblemEvent extends TimelineEvent {
  problem: Problem;
}

/** Returns the unresolved problems of an unfinished job, oldest first. */
export function getOpenProblems({
  status,
  bookingId,
  timeline,
}: Pick<Delivery, 'status' | 'bookingId' | 'timeline'>): ProblemEvent[] {
  if (!isInGroup(status, 'unfinished')) return [];

  const events = timeline.filter((event) => event.bookingId === bookingId);
  return events.flatMap(({ problem, ...event }, index) => {
    if (problem === null) return [];
    const isClosed = events.slice(index + 1).some((laterEvent) => closesProblem(laterEvent, problem));
    return isClosed ? [] : { ...event, problem };
  });
}

function closesProblem({ type }: TimelineEvent, problem: Problem): boolean {
  if (type === 'problemResolved') return true;
  return TRANSIENT_TYPES.includes(problem.type) && DRIVER_STATUSES.some((status) => status === type);
}
