import type { ReactElement } from 'react';

import { ProgressSteps } from '../../ui/progress-steps';
import { countCompletedSteps, type Job } from './job';

const STEP_LABELS = ['At pickup', 'Loaded', 'At drop-off', 'Delivered'];

export function TripSteps({ job }: { job: Job }): ReactElement {
  return <ProgressSteps hasLabels steps={STEP_LABELS} completedCount={countCompletedSteps(job.status)} />;
}
