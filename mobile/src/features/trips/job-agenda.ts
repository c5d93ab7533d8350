import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';

import { toCalendarDate } from '../../ui/format/wall-clock';
import { getDeliveredAt, type Job } from './job';

const SECTIONS = ['Current trip', 'Unfinished from earlier', 'Today', 'Upcoming', 'Delivered today'] as const;
type Section = (typeof SECTIONS)[number];

export interface AgendaItem {
  job: Job;
  /** Set on the first job of each section. */
  heading: Section | null;
}

/** Orders the jobs by section, and keeps their order within each. Days are those of `timeZone`. */
export function buildAgenda(jobs: readonly Job[], now: Date, timeZone: string): AgendaItem[] {
  const today = toCalendarDate(now, timeZone);

  function findSection(job: Job): Section | null {
    if (isInGroup(job.status, 'onTheRoad')) return 'Current trip';
    if (job.status === 'delivered') {
      const isListed = job.unsentStatus !== null || toCalendarDate(getDeliveredAt(job), timeZone) === today;
      return isListed ? 'Delivered today' : null;
    }
    if (toCalendarDate(job.pickup.windowEnd, timeZone) < today) return 'Unfinished from earlier';
    return toCalendarDate(job.pickup.windowStart, timeZone) > today ? 'Upcoming' : 'Today';
  }

  const jobsWithSections = jobs.map((job) => ({ job, section: findSection(job) }));
  return SECTIONS.flatMap((section) =>
    jobsWithSections
      .filter((item) => item.section === section)
      .map(({ job }, index) => ({ job, heading: index === 0 ? section : null })),
  );
}
