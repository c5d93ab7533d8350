import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../sync/components/offline-banner';
import { describeRefusal } from '../../sync/outbox/refusal';
import { useIsOffline } from '../../sync/use-is-offline';
import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';
import { Touchable } from '../../ui/touchable';
import { countEntries } from './unsent-updates';
import { useOutboxState } from './use-trip-recorder';

export function openUnsentUpdates(): void {
  router.push('/trips/updates');
}

/** The driver's screen banner: the connection and the unsent count. Null while entries leave as they come. */
export function useOutboxBanner(): ReactNode {
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const { groups, isDelayed } = useOutboxState();
  const pendingCount = countEntries(groups.filter(({ refusal }) => refusal === null));

  if (pendingCount === 0) return isOffline ? <OfflineBanner text="Updates are saved to send later." /> : null;
  if (!isOffline && !isDelayed) return null;

  const updates = formatter.formatCount(pendingCount, 'update');
  return (
    <Touchable
      aria-label={`${isOffline ? 'Offline' : 'Still sending'}. Show ${updates} saved to send later`}
      hitSlop={4}
      onPress={openUnsentUpdates}
    >
      {isOffline ? (
        <OfflineBanner text={`${updates} saved to send later.`} />
      ) : (
        <Notice
          isInline
          tone="warning"
          icon={CloudUpload}
          title="Still sending."
          text={`${updates} saved on this phone.`}
        />
      )}
    </Touchable>
  );
}

/** The latest refusal, of one job or of any. */
export function RefusalNotice({ deliveryId }: { deliveryId?: string }): ReactNode {
  const group = useOutboxState()
    .groups.filter(
      ({ entry, refusal }) => refusal !== null && (deliveryId ?? entry.deliveryId) === entry.deliveryId,
    )
    .at(-1);
  if (!group?.refusal) return null;

  const { title, message } = describeRefusal(group.refusal);
  return (
    <Notice
      tone="danger"
      title={title}
      text={deliveryId === undefined ? `${group.entry.jobName}. ${message}` : message}
      action={{ label: 'See what was not sent', onPress: openUnsentUpdates }}
    />
  );
}
