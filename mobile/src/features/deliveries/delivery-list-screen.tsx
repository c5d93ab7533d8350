import { MAX_NAME_LENGTH } from '@fleetbook/domain/common/limits';
import { MAX_DELIVERY_COUNT } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type DeliveryGroup, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryList } from '../../sync/components/query-list';
import { FilterChips } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/screen/tab-screen';
import { SearchField } from '../../ui/search-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useDeliveries } from './deliveries.queries';
import { DeliveryCard } from './delivery-card';
import { useDeliveryCounts } from './use-delivery-counts';

export interface DeliveryFilter {
  group: DeliveryGroup;
  label: string;
  emptyTitle: string;
  emptyText: string;
  /** Shown above the filter's deliveries. */
  header?: ReactNode;
}

interface DeliveryListScreenProps {
  title: string;
  /** The first is the default. The route parameter `group` selects another. */
  filters: readonly [DeliveryFilter, ...DeliveryFilter[]];
  searchPlaceholder: string;
  /** Header buttons after Search. */
  actions: ReactNode;
  /** Shown when no filter has a delivery. */
  emptyAccount: ReactNode;
}

/** A tab that lists deliveries by filter. A search covers every status. */
export function DeliveryListScreen({
  title,
  filters,
  searchPlaceholder,
  actions,
  emptyAccount,
}: DeliveryListScreenProps): ReactElement {
  const params = useLocalSearchParams<{ group?: string }>();
  const filter = filters.find(({ group }) => group === params.group) ?? filters[0];
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDebouncedValue(searchText?.trim() ?? '');
  const isSearchOpen = searchText !== null;
  const isSearching = isSearchOpen && query !== '';

  const deliveries = useDeliveries(isSearching ? { query } : { group: filter.group });
  const counts = useDeliveryCounts();
  const isAccountEmpty = filters.every(({ group }) => counts?.[group] === 0);
  const subject = title.toLowerCase();

  const toolbar = isSearchOpen ? (
    <SearchField
      label={`Search ${subject}`}
      placeholder={searchPlaceholder}
      value={searchText}
      onChangeText={setSearchText}
      maxLength={MAX_NAME_LENGTH}
      autoFocus
    />
  ) : (
    <FilterChips
      label="Status"
      options={filters.map((option) => ({
        value: option.group,
        label: formatFilterLabel(option, counts?.[option.group]),
      }))}
      value={filter.group}
      onChange={(group) => router.setParams({ group })}
    />
  );

  const emptyResult = isSearching ? (
    <EmptyState
      illustration="search"
      title="No matches"
      text={`None of your ${subject} matches “${query}”. Check the spelling or try a shorter word.`}
    />
  ) : (
    <EmptyState illustration="inbox" title={filter.emptyTitle} text={filter.emptyText} />
  );

  return (
    <TabScreen
      title={title}
      actions={
        <>
          {!isAccountEmpty && (
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={() => setSearchText(isSearchOpen ? null : '')}
            />
          )}
          {actions}
        </>
      }
      toolbar={!isAccountEmpty && toolbar}
    >
      <QueryList
        // Another result starts at the top.
        key={isSearching ? query : filter.group}
        query={deliveries}
        subject={`your ${subject}`}
        header={!isSearching && Boolean(deliveries.data?.length) && filter.header}
        renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
        empty={isAccountEmpty ? emptyAccount : emptyResult}
      />
    </TabScreen>
  );
}

/** Only open work is counted: the size of the history asks for no action. */
function formatFilterLabel({ group, label }: DeliveryFilter, count = 0): string {
  if (count === 0 || isInGroup('delivered', group) || isInGroup('cancelled', group)) return label;
  return `${label} ${count}${count === MAX_DELIVERY_COUNT ? '+' : ''}`;
}
