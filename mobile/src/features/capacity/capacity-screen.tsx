import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { QueryScreen } from '../../sync/components/query-screen';
import { useOfflineReason } from '../../sync/use-is-offline';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { CardListSkeleton } from '../../ui/skeleton';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useDelivery } from '../deliveries/deliveries.queries';
import { DeliveryClosedScreen } from '../deliveries/delivery-closed-screen';
import { formatRoute } from '../deliveries/delivery-labels';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';
import { OfferList } from './offer-list';
import { OpenRequestNotice } from './open-request-notice';
import { useBookOffer } from './use-book-offer';

const TITLE = 'Find capacity';
const REFRESH_INTERVAL_MS = 10_000;

export function CapacityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useDelivery(id)}
      title={TITLE}
      subject="this delivery"
      skeleton={<CardListSkeleton />}
    >
      {(delivery) =>
        delivery.status === 'draft' || delivery.status === 'requested' ? (
          <CapacitySearch key={countRequestOutcomes(delivery)} delivery={delivery} />
        ) : (
          <DeliveryClosedScreen
            deliveryId={id}
            screenTitle={TITLE}
            title={
              delivery.status === 'cancelled' ? 'This delivery was cancelled' : 'This delivery has a truck'
            }
            text="There is nothing left to book."
          />
        )
      }
    </QueryScreen>
  );
}

/** Once a request has ended, the search starts again with a new booking id: the old one would be a replay. */
function countRequestOutcomes({ timeline }: Delivery): number {
  return timeline.filter(({ type }) => type !== 'requested').length;
}

function CapacitySearch({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);
  const offlineReason = useOfflineReason('book a truck');
  const booking = useBookOffer(delivery.id);
  const { pickup } = delivery;
  const isDraft = delivery.status === 'draft';
  const editAction = isDraft
    ? { label: 'Edit delivery', onPress: () => router.push(`/deliveries/${delivery.id}/edit`) }
    : undefined;

  function renderFooter(): ReactNode {
    if (booking.pendingSlotId !== undefined) return null;
    if (delivery.booking !== null) return <OpenRequestNotice booking={delivery.booking} />;
    if (offlineReason === undefined) return booking.error && <ErrorNotice error={booking.error} />;
    return (
      <Text variant="caption" tone="secondary" align="center">
        {offlineReason}
      </Text>
    );
  }

  return (
    <StackScreen
      title={TITLE}
      action={editAction && <IconButton icon={Pencil} label="Edit" onPress={editAction.onPress} />}
      footer={renderFooter()}
    >
      {hasWindowEnded(pickup, now) ? (
        <ScrollContent>
          <SearchSummary delivery={delivery} />
          <EmptyState
            illustration="gone"
            title="The pickup time has passed"
            text={`The window ended on ${formatter.formatDayTime(pickup.windowEnd, pickup.timeZone)}. Choose a new time to see trucks.`}
            action={editAction}
          />
        </ScrollContent>
      ) : (
        <OfferList
          delivery={delivery}
          header={<SearchSummary delivery={delivery} />}
          booking={booking}
          canBook={isDraft && offlineReason === undefined}
        />
      )}
    </StackScreen>
  );
}

function SearchSummary({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const facts = [
    formatter.formatDay(delivery.pickup.windowStart, delivery.pickup.timeZone),
    formatter.formatDistance(delivery.distanceKm),
    formatter.formatWeight(delivery.weightKg),
    TRUCK_TYPE_LABELS[delivery.truckType],
  ];
  return (
    <Column gap="none" style={{ paddingHorizontal: spacing.xs }}>
      <Heading>{formatRoute(delivery)}</Heading>
      <Text variant="caption" tone="secondary">
        {facts.join(' · ')}
      </Text>
    </Column>
  );
}
