import { type OfferSort, SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryList } from '../../sync/components/query-list';
import type { ButtonProps } from '../../ui/button';
import { FilterChips } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/format/use-formatter';
import { Column } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { useOffers } from './capacity.queries';
import { OfferCard } from './offer-card';
import type { OfferBooking } from './use-book-offer';

const SORT_OPTIONS = [
  { value: 'price', label: 'Lowest price' },
  { value: 'distance', label: 'Nearest' },
] as const;

interface OfferListProps {
  delivery: Delivery;
  header: ReactNode;
  booking: OfferBooking;
  canBook: boolean;
  editAction: ButtonProps | undefined;
}

export function OfferList({ delivery, header, booking, canBook, editAction }: OfferListProps): ReactElement {
  const formatter = useFormatter();
  const [sort, setSort] = useState<OfferSort>('price');
  const query = useOffers(delivery, sort);
  const offers = query.data ?? [];
  const hasChoice = query.data === undefined ? query.error === null : offers.length > 1;
  const isGroupedByCurrency =
    sort === 'price' && offers.some(({ currency }) => currency !== offers[0]?.currency);

  function isFirstOfGroup(index: number): boolean {
    return index === 0 || (isGroupedByCurrency && offers[index]?.currency !== offers[index - 1]?.currency);
  }

  function getHighlight(index: number): string | undefined {
    if (!hasChoice || !isFirstOfGroup(index)) return undefined;
    if (!isGroupedByCurrency) return SORT_OPTIONS.find(({ value }) => value === sort)?.label;
    const currency = offers[index]?.currency;
    return offers[index + 1]?.currency === currency ? `Lowest price in ${currency}` : undefined;
  }

  const { pickup } = delivery;
  const area = `${formatter.formatDistance(SEARCH_RADIUS_KM, 0)} of ${pickup.city}`;
  const day = formatter.formatDay(pickup.windowStart, pickup.timeZone);

  return (
    <QueryList
      query={query}
      subject="the offers"
      header={
        <Column gap="sm">
          {header}
          {hasChoice && <FilterChips label="Order" options={SORT_OPTIONS} value={sort} onChange={setSort} />}
        </Column>
      }
      renderItem={(offer, index) => (
        <Column gap="sm">
          {isGroupedByCurrency && isFirstOfGroup(index) && (
            <SectionTitle title={`Prices in ${offer.currency}`} />
          )}
          <OfferCard
            offer={offer}
            highlight={getHighlight(index)}
            isFirst={index === 0}
            isBooking={booking.pendingSlotId === offer.slotId}
            isDisabled={!canBook || booking.pendingSlotId !== undefined}
            onBook={() => booking.bookOffer(offer)}
          />
        </Column>
      )}
      empty={
        <EmptyState
          illustration="search"
          title="No trucks available"
          text={`No truck that fits is free within ${area} on ${day}. Try another day or truck type, or check again later.`}
          action={editAction}
        />
      }
    />
  );
}
