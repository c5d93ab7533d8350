import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useOfflineReason } from '../../../sync/use-is-offline';
import { useMember } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { useNow } from '../../../ui/format/use-now';
import { navigateBack } from '../../../ui/screen/back-button';
import { RequestButtons } from '../../bookings/request-buttons';
import { useBookingSheet } from '../../bookings/use-booking-sheet';
import { DetailLayout, REFRESH_INTERVAL_MS } from './detail-layout';
import { useCarrierActions } from './use-carrier-actions';

export function CarrierDetail({ delivery }: { delivery: Delivery }): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);
  const offlineReason = useOfflineReason('update this job');
  const { sheet, openSheet } = useBookingSheet(navigateBack);
  const { primaryAction, actions } = useCarrierActions(delivery, openSheet);
  const { driverId } = useMember();
  const isOwnTrip = delivery.booking?.driver?.id === driverId && isInGroup(delivery.status, 'unfinished');

  function renderFooter(): ReactNode {
    if (delivery.status === 'requested') {
      return <RequestButtons delivery={delivery} now={now} openSheet={openSheet} />;
    }
    if (isOwnTrip) {
      return <Button label="Open your trip" onPress={() => router.push(`/trips/${delivery.id}`)} />;
    }
    return (
      primaryAction && (
        <Button label={primaryAction.label} disabledReason={offlineReason} onPress={primaryAction.run} />
      )
    );
  }

  return (
    <>
      <DetailLayout delivery={delivery} now={now} actions={actions} footer={renderFooter()} />
      {sheet}
    </>
  );
}
