import type { OfferSort } from '@fleetbook/domain/capacity/capacity.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryList } from '../../sync/components/query-list';
import { FilterChips } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { useOffers } from './capacity.queries';
import { EmptySearch } from './empty-search';
import { OfferCard } from './offer-card';
import { getGroupTitle, getHighlight, SORT_LABELS } from './offer-highlights';
import type { OfferBooking } from './use-book-offer';

const SORTS: OfferSort[] = ['price', 'distance', 'punctuality'];
const SORT_OPTIONS = SORTS.map((value) => ({ value, label: SORT_LABELS[value] }));

interface OfferListProps {
  delivery: Delivery;
  header: ReactNode;
  booking: OfferBooking;
  canBook: boolean;
}

export function OfferList({ delivery, header, booking, canBook }: OfferListProps): ReactElement {
  const [sort, setSort] = useState<OfferSort>('price');
  const query = useOffers(delivery, sort);
  const offers = query.data ?? [];
  const hasChoice = query.data === undefined ? query.error === null : offers.length > 1;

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
      renderItem={(offer, index) => {
        const groupTitle = getGroupTitle(offers, index, sort);
        return (
          <Column gap="sm">
            {groupTitle !== undefined && <SectionTitle title={groupTitle} />}
            <OfferCard
              offer={offer}
              highlight={getHighlight(offers, offer, sort)}
              isFirst={index === 0}
              isBooking={booking.pendingSlotId === offer.slotId}
              isDisabled={!canBook || booking.pendingSlotId !== undefined}
              onBook={() => booking.bookOffer(offer)}
            />
          </Column>
        );
      }}
      empty={<EmptySearch delivery={delivery} />}
    />
  );
}
