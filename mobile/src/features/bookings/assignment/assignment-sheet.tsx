import { hasReachedPickup } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QueryFallback } from '../../../sync/components/query-fallback';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, Divider } from '../../../ui/layout';
import { Sheet } from '../../../ui/screen/sheet';
import { SheetWindow } from '../../../ui/screen/sheet-window';
import { RowListSkeleton } from '../../../ui/skeleton';
import { formatJob } from '../booking-labels';
import type { BookingSheetProps } from '../booking-sheet-props';
import { useAssignmentOptions } from '../bookings.queries';
import { DeclineSheet } from '../decline-sheet';
import { DriverOptions } from './driver-options';
import { isSearchable } from './option-list';
import { RefusalNotice } from './refusal-notice';
import { SelectedTruckRow, TruckOptions } from './truck-options';
import { useAssignment } from './use-assignment';

/** Chooses the driver of a request, job or trip and, until pickup, its truck. */
export function AssignmentSheet(props: BookingSheetProps): ReactElement {
  const { delivery, booking, onClose } = props;
  const formatter = useFormatter();
  const offlineReason = useOfflineReason('assign a driver');
  const options = useAssignmentOptions(booking.id);
  const { title, submitLabel, mutation } = useAssignment(delivery, booking, onClose);
  const [nestedSheet, setNestedSheet] = useState<'truck' | 'decline'>();
  const [chosenDriverId, setChosenDriverId] = useState(booking.driver?.id);
  const [truckId, setTruckId] = useState(booking.truck.id);

  const { drivers = [], trucks = [] } = options.data ?? {};
  const driverId = chosenDriverId ?? (drivers.length === 1 ? drivers[0]?.id : undefined);
  const truck = trucks.find(({ id }) => id === truckId);
  const hasFreeSubstitute = trucks.some(({ id, busyUntil }) => id !== truckId && busyUntil === null);
  const isUnchanged = driverId === booking.driver?.id && truckId === booking.truck.id;

  const openTrucks = (): void => setNestedSheet('truck');
  const closeNestedSheet = (): void => setNestedSheet(undefined);

  function selectTruck(id: string): void {
    setTruckId(id);
    mutation.reset();
    closeNestedSheet();
  }

  function addDriver(): void {
    onClose();
    router.push('/drivers/new');
  }

  const refusal = mutation.error && (
    <RefusalNotice
      error={mutation.error}
      onChangeTruck={hasFreeSubstitute ? openTrucks : undefined}
      onDecline={delivery.status === 'requested' ? () => setNestedSheet('decline') : undefined}
    />
  );
  const submitButton = drivers.length > 0 && (
    <Button
      label={submitLabel}
      isLoading={mutation.isPending}
      isDisabled={driverId === undefined || isUnchanged}
      disabledReason={offlineReason}
      onPress={() => driverId !== undefined && mutation.mutate({ driverId, truckId })}
    />
  );

  const sheet = (
    <Sheet
      isOpen
      title={title}
      subtitle={formatJob(delivery, formatter)}
      isFullHeight={isSearchable(drivers)}
      toolbar={refusal}
      footer={submitButton}
      onClose={onClose}
    >
      {options.data ? (
        <Column gap="sm">
          {truck && drivers.length > 0 && !hasReachedPickup(delivery.status) && (
            <>
              <SelectedTruckRow truck={truck} onChange={trucks.length > 1 ? openTrucks : undefined} />
              <Divider />
            </>
          )}
          <DriverOptions
            drivers={drivers}
            currentId={booking.driver?.id}
            selectedId={driverId}
            onSelect={setChosenDriverId}
            onAddDriver={addDriver}
          />
        </Column>
      ) : (
        <QueryFallback
          query={options}
          subject="your drivers"
          skeleton={<RowListSkeleton count={3} />}
          isCompact
        />
      )}
      {/* Nested, because iOS cannot present two sibling modals. */}
      <Sheet
        isOpen={nestedSheet === 'truck'}
        title="Choose a truck"
        subtitle="The price stays the same"
        isFullHeight={isSearchable(trucks)}
        onClose={closeNestedSheet}
      >
        <TruckOptions trucks={trucks} selectedId={truckId} onSelect={selectTruck} />
      </Sheet>
    </Sheet>
  );

  return (
    <SheetWindow isOpen label={title}>
      {nestedSheet === 'decline' ? <DeclineSheet {...props} onClose={closeNestedSheet} /> : sheet}
    </SheetWindow>
  );
}
