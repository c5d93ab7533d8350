import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QueryScreen } from '../../sync/components/query-screen';
import { navigateBack } from '../../ui/screen/back-button';
import { MessageScreen } from '../../ui/screen/message-screen';
import { useDelivery } from '../deliveries/deliveries.queries';
import type { Quote } from './booking-labels';
import { useAssignmentOptions } from './bookings.queries';
import { COUNTER_OFFER_TITLE, CounterOfferForm } from './counter-offer-form';

export function CounterOfferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDelivery(id)} title={COUNTER_OFFER_TITLE} subject="this request">
      {(delivery) => <RequestGate delivery={delivery} />}
    </QueryScreen>
  );
}

/** Decides once, so that the refetch after sending does not replace the form while it closes. */
function RequestGate({ delivery }: { delivery: Delivery }): ReactElement {
  const [booking] = useState(delivery.booking);
  if (booking?.state === 'pending' && booking.quote?.counterPrice === null) {
    return <DriverLoader delivery={delivery} bookingId={booking.id} quote={booking.quote} />;
  }
  return (
    <MessageScreen
      screenTitle={COUNTER_OFFER_TITLE}
      illustration="gone"
      title="Already answered"
      text="This request is no longer open."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

function DriverLoader(props: { delivery: Delivery; bookingId: string; quote: Quote }): ReactElement {
  return (
    <QueryScreen
      query={useAssignmentOptions(props.bookingId)}
      title={COUNTER_OFFER_TITLE}
      subject="your drivers"
    >
      {({ drivers }) => <CounterOfferForm {...props} drivers={drivers} />}
    </QueryScreen>
  );
}
