import type { Slot } from '@fleetbook/domain/fleet/slots.schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '../../../sync/components/query-fallback';
import { getErrorMessage } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section, SectionTitle } from '../../../ui/section';
import { CardListSkeleton } from '../../../ui/skeleton';
import { SwitchRow } from '../../../ui/switch-row';
import { useToast } from '../../../ui/toast';
import { formatDateRange } from '../fleet-labels';
import { useUpdateSlot } from '../fleet.mutations';
import { useCurrentSlots } from '../fleet.queries';

export function SlotList({ truckId }: { truckId: string }): ReactNode {
  const slots = useCurrentSlots({ truckId });

  return (
    <Column gap="sm">
      <SectionTitle title="Availability slots" />
      {slots.data?.map((slot) => <SlotCard key={slot.id} slot={slot} />) ?? (
        <QueryFallback
          query={slots}
          subject="the slots"
          skeleton={<CardListSkeleton count={1} />}
          isCompact
        />
      )}
      {slots.data?.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            illustration="map"
            title="Not offered yet"
            text="Add a slot so that shippers near the truck can find and book it."
          />
        </Card>
      )}
      {slots.hasNextPage && (
        <Button
          label="Show more slots"
          variant="text"
          isLoading={slots.isFetchingNextPage}
          onPress={() => void slots.fetchNextPage()}
        />
      )}
    </Column>
  );
}

function SlotCard({ slot }: { slot: Slot }): ReactNode {
  const formatter = useFormatter();
  const toast = useToast();
  const offlineReason = useOfflineReason('change this');
  const updateSlot = useUpdateSlot(slot.id);
  const isPublished = updateSlot.isPending ? !slot.published : slot.published;
  const dates = formatDateRange(slot, formatter);
  const rate = formatter.formatRate(slot.ratePerKm, slot.currency);

  function setPublished(published: boolean): void {
    updateSlot.mutate(
      { published },
      {
        onSuccess: () => toast.showSuccess(published ? 'Slot published' : 'Slot unpublished'),
        onError: (error) => toast.showError(getErrorMessage(error)),
      },
    );
  }

  return (
    <Section>
      <ListRow
        title={dates}
        subtitle={`${slot.baseName} · ${rate} · min. ${formatter.formatMoney(slot.minCharge, slot.currency)}${slot.acceptsReturnLoads ? ' · return loads' : ''}`}
        onPress={() => router.push(`/slots/${slot.id}`)}
      />
      <SwitchRow
        title={isPublished ? 'Published' : 'Not published'}
        titleTone={isPublished ? 'success' : 'primary'}
        subtitle={
          offlineReason ?? (isPublished ? 'Shippers can book these days' : 'Only your company sees it')
        }
        accessibilityLabel={`Published, ${dates}`}
        isOn={isPublished}
        isDisabled={offlineReason !== undefined || updateSlot.isPending}
        onChange={setPublished}
      />
    </Section>
  );
}
