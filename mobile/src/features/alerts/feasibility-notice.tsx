import { findScheduleConflict, type PlannedHaul } from '@fleetbook/domain/alerts/feasibility';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';

interface FeasibilityNoticeProps {
  haul: PlannedHaul;
  /** The drop-off's. */
  timeZone: string;
  now: Date;
  /** Adds an action that moves the drop-off window to the earliest arrival. */
  onMoveWindow?: (earliestArrival: string) => void;
}

/** Warns, without blocking, when one driver cannot legally arrive within the drop-off window. */
export function FeasibilityNotice({
  haul,
  timeZone,
  now,
  onMoveWindow,
}: FeasibilityNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  const conflict = findScheduleConflict(haul, now);
  if (conflict === null) return null;

  const { earliestArrival, drivingMs, pauseMs } = conflict;
  const pauses = pauseMs === 0 ? '' : ` and ${formatter.formatDuration(pauseMs)} of required rest`;
  return (
    <Notice
      tone="warning"
      title="One driver cannot make these times"
      text={`Earliest arrival ${formatter.formatDayTime(earliestArrival, timeZone)}, after about ${formatter.formatDuration(drivingMs)} of driving${pauses}.`}
      action={
        onMoveWindow && {
          label: 'Move the drop-off to that time',
          onPress: () => onMoveWindow(earliestArrival),
        }
      }
    />
  );
}
