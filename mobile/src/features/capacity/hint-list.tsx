import type { CapacityHint } from '@fleetbook/domain/capacity/hints.schemas';
import type { Delivery, DeliveryUpdate } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { describeError, getErrorMessage } from '../../sync/describe-error';
import { useIsOffline } from '../../sync/use-is-offline';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { RowListSkeleton } from '../../ui/skeleton';
import { useToast } from '../../ui/toast';
import { useUpdateDelivery } from '../deliveries/deliveries.queries';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';
import { useCapacityHints } from './capacity.queries';
import { describeHint } from './hint-labels';

const ICONS = {
  otherDay: CalendarDays,
  otherTruckType: Truck,
  lowerWeight: Weight,
  fewerPallets: Package,
  blockedCarriers: Ban,
};

export function HintList({ draft }: { draft: Delivery }): ReactNode {
  const formatter = useFormatter();
  const toast = useToast();
  const isOffline = useIsOffline();
  const query = useCapacityHints(draft);
  const updateDelivery = useUpdateDelivery(draft.id);

  function updateDraft(update: DeliveryUpdate, confirmation: string): void {
    // The result replaces this list, and an unmounted component's `mutate` callbacks do not run.
    updateDelivery.mutateAsync(update).then(
      () => toast.showSuccess(confirmation),
      (error: unknown) => toast.showError(getErrorMessage(error)),
    );
  }

  function applyHint(hint: CapacityHint): void {
    if (hint.type === 'otherDay') {
      const day = formatter.formatDay(hint.pickup.windowStart, draft.pickup.timeZone);
      updateDraft({ pickup: hint.pickup, dropoff: hint.dropoff }, `Both stops moved. Pickup is on ${day}`);
    } else if (hint.type === 'otherTruckType') {
      updateDraft(
        { truckType: hint.truckType },
        `Truck type changed to ${TRUCK_TYPE_LABELS[hint.truckType]}`,
      );
    } else {
      router.push(hint.type === 'blockedCarriers' ? '/carriers' : `/deliveries/${draft.id}/edit`);
    }
  }

  if (query.data === undefined) {
    return query.isError ? (
      <Notice
        tone="warning"
        title="Could not load the suggestions"
        text={describeError(query.error).message}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    ) : (
      <Card>
        <RowListSkeleton count={2} />
      </Card>
    );
  }
  if (query.data.hints.length === 0) return null;

  return (
    <Section>
      {query.data.hints.map((hint) => {
        const { reason, fix } = describeHint(hint, draft, formatter);
        return (
          <ListRow
            key={fix}
            icon={ICONS[hint.type]}
            title={reason}
            subtitle={fix}
            subtitleTone="accent"
            isDisabled={isOffline || updateDelivery.isPending}
            onPress={() => applyHint(hint)}
          />
        );
      })}
    </Section>
  );
}
