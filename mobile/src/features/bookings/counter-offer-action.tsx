import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';
import { COUNTER_OFFER_TITLE } from './counter-offer-form';

/** States the counter-offer that the carrier has made. Renders nothing without one. */
export function CounterOfferNotice({ delivery }: { delivery: Delivery }): ReactElement | null {
  const formatter = useFormatter();
  const quote = delivery.booking?.quote;
  if (!quote?.counterPrice) return null;

  return (
    <Notice
      tone="info"
      title={`You offered ${formatter.formatMoney(quote.counterPrice, quote.currency)}`}
      text={`Until ${delivery.shipperName} answers, you can still accept their price.`}
    />
  );
}

/** Opens the counter-offer form. Renders nothing once the carrier has made its one offer. */
export function CounterOfferLink({ delivery }: { delivery: Delivery }): ReactElement | null {
  if (delivery.booking?.quote?.counterPrice) return null;

  return (
    <Button
      label={COUNTER_OFFER_TITLE}
      accessibilityLabel={`${COUNTER_OFFER_TITLE} for ${delivery.reference}`}
      variant="text"
      size="small"
      onPress={() => router.push(`/jobs/${delivery.id}/counter-offer`)}
    />
  );
}
