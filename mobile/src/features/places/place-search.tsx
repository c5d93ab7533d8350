import { MAX_NAME_LENGTH } from '@fleetbook/domain/common/limits';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryFallback } from '../../sync/components/query-fallback';
import { EmptyState } from '../../ui/empty-state';
import { IconBadge } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { RowListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { EarlierStops } from './earlier-stops';
import { useEarlierStops, usePlaces } from './places.queries';

interface PlaceSearchProps {
  isTownOnly: boolean;
  onSelect: (place: Place) => void;
  /** When given, the company's earlier stops are listed first. */
  onSelectStop?: (stop: Stop) => void;
}

export function PlaceSearch({ isTownOnly, onSelect, onSelectStop }: PlaceSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const places = usePlaces(query);
  const { data: earlierStops = [] } = useEarlierStops(query, onSelectStop !== undefined);
  const hasEarlierStops = onSelectStop !== undefined && earlierStops.length > 0;

  function renderResults(): ReactNode {
    if (hasEarlierStops && (query === '' || !places.data?.length)) return null;
    if (query === '') {
      const text = isTownOnly
        ? 'Type its name in any language.'
        : 'Type a town, or a whole address such as “Annopol 17, Warszawa”.';
      return <EmptyState isCompact illustration="map" title="Find the town" text={text} />;
    }
    if (places.data === undefined) {
      return <QueryFallback query={places} subject="the places" skeleton={<RowListSkeleton />} isCompact />;
    }
    if (places.data.length === 0) {
      const text = 'Check the spelling, or search for the nearest larger town.';
      return <EmptyState isCompact illustration="search" title="No place found" text={text} />;
    }
    return places.data.map((place, index) => (
      <ListRow
        key={index}
        leading={<IconBadge icon={MapPin} />}
        title={place.street === null || isTownOnly ? place.name : `${place.street}, ${place.name}`}
        subtitle={[place.region, place.country].filter(Boolean).join(', ')}
        hasChevron={false}
        onPress={() => onSelect(place)}
      />
    ));
  }

  return (
    <Column fill gap="sm" style={styles.content}>
      <SearchField
        label={isTownOnly ? 'Town' : 'Town or address'}
        value={searchText}
        onChangeText={setSearchText}
        isLoading={places.isFetching}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {hasEarlierStops && <EarlierStops stops={earlierStops} onSelect={onSelectStop} />}
        {renderResults()}
      </ScrollView>
      <Text variant="small" tone="secondary" align="center" style={styles.credit}>
        Place data from GeoNames, CC BY 4.0
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  credit: { flexShrink: 0 },
});
