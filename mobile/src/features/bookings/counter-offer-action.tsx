import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/format/use-formatter';
import { Notice } from '../../ui/notice';
import { COUNTER_OFFER_TITLE } from './counter-offer-form';

/** Opens the counter-offer form, or states the offer that the carrier has made. */
export function CounterOfferAction({
  delivery,
  isDisabled,
}: {
  delivery: Delivery;
  isDisabled: boolean;
}): ReactElement | null {
  const formatter = useFormatter();
  const quote = delivery.booking?.quote;

  if (quote?.counterPrice) {
    return (
      <Notice
        tone="info"
        title={`You offered ${formatter.formatMoney(quote.counterPrice, quote.currency)}`}
        text={`Until ${delivery.shipperName} answers, you can still accept their price.`}
      />
    );
  }
  if (isDisabled) return null;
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
