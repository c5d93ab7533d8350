import { useFormatter } from '../../../ui/format/use-formatter';
import { useOutboxState } from '../../trips/use-trip-recorder';

/** Such as "3 trip updates", or undefined when the outbox is empty. */
export function useUnsentUpdatesText(): string | undefined {
  const formatter = useFormatter();
  const entryCount = useOutboxState().groups.reduce((sum, group) => sum + group.count, 0);
  return entryCount === 0 ? undefined : formatter.formatCount(entryCount, 'trip update');
}
