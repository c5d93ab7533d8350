import { getOpenProblems } from '@fleetbook/domain/problems/open-problems';
import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column } from '../../ui/layout';
import type { Job } from '../trips/job';
import { useOutboxState } from '../trips/use-trip-recorder';
import { ReportProblemSheet } from './report-problem-sheet';

/** The button that reports a problem, and whether the offices have received each earlier report. */
export function DriverProblems({ job }: { job: Job }): ReactElement {
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unsentEntries = useOutboxState()
    .groups.flatMap(({ entry, refusal }) => (entry.kind === 'problem' && refusal === null ? [entry] : []))
    .filter((entry) => entry.deliveryId === job.id && !job.timeline.some(({ id }) => id === entry.id));

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={TriangleAlert}
        label="Report a problem"
        onPress={() => setIsSheetOpen(true)}
      />
      {getOpenProblems(job).map(({ id, problem, at }) => (
        <IconText
          key={id}
          icon={CircleCheck}
          iconTone="success"
          text={`${PROBLEM_LABELS[problem.type]} ${formatter.formatShortDayTime(at)} · sent to both offices`}
        />
      ))}
      {unsentEntries.map(({ id, type, at }) => (
        <IconText
          key={id}
          icon={CloudUpload}
          tone="warning"
          text={`${PROBLEM_LABELS[type]} ${formatter.formatShortDayTime(at)} · not sent yet`}
        />
      ))}
      {isSheetOpen && <ReportProblemSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}
