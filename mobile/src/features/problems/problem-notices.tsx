import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getOpenProblems } from '@fleetbook/domain/problems/open-problems';
import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';
import type { ReactElement } from 'react';

import { useConfirmedWrite } from '../../sync/use-confirmed-write';
import { useIsOffline } from '../../sync/use-is-offline';
import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { useDeliveryMutation } from '../deliveries/deliveries.queries';
import { PROBLEM_ICONS } from './problem-icons';
import { resolveProblems } from './problems.api';

/** The open problems, as an office sees them. The last notice has the action that resolves them all. */
export function ProblemNotices({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const toast = useToast();
  const isOffline = useIsOffline();
  const problems = getOpenProblems(delivery);
  const label = problems.length === 1 ? 'Mark as resolved' : 'Mark all as resolved';
  const mutation = useDeliveryMutation(resolveProblems);
  const confirmResolve = useConfirmedWrite(
    mutation,
    {
      title: `${label}?`,
      message: 'The warning ends for both companies. The report stays on the timeline.',
      confirmLabel: label,
    },
    () => toast.showSuccess('Marked as resolved'),
  );
  const action =
    isOffline || mutation.isPending ? undefined : { label, onPress: () => void confirmResolve(delivery.id) };

  return (
    <>
      {problems.map(({ id, problem, at, note }, index) => (
        <Notice
          key={id}
          tone="danger"
          icon={PROBLEM_ICONS[problem.type]}
          title={`${PROBLEM_LABELS[problem.type]} · reported ${formatter.formatShortDayTime(at)}`}
          text={note === null ? undefined : `“${note}”`}
          action={index === problems.length - 1 ? action : undefined}
        />
      ))}
    </>
  );
}
