import type { EntryGroup } from '../../ports/outbox-store';
import { useFormatter } from '../../ui/format/use-formatter';
import { useOutboxState } from './use-trip-recorder';

export function countEntries(groups: readonly EntryGroup[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

/** What the driver should know before signing out, or undefined when everything has been sent. */
export function useUnsentUpdatesWarning(): string | undefined {
  const formatter = useFormatter();
  const entryCount = countEntries(useOutboxState().groups);
  if (entryCount === 0) return undefined;
  return `This phone has ${formatter.formatCount(entryCount, 'unsent update')}. Nothing more is sent until you sign in here again.`;
}
