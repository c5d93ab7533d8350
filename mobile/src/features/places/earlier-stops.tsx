import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { IconBadge } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/section';
import { formatAddress } from '../deliveries/delivery-labels';

export function EarlierStops({
  stops,
  onSelect,
}: {
  stops: Stop[];
  onSelect: (stop: Stop) => void;
}): ReactElement {
  return (
    <>
      <SectionTitle title="Your earlier stops" />
      {stops.map((stop, index) => (
        <ListRow
          key={index}
          leading={<IconBadge icon={History} tone="accent" />}
          title={formatAddress(stop)}
          subtitle={
            [stop.contactName, stop.notes?.split('\n')[0]?.slice(0, 60)].filter(Boolean).join(' · ') ||
            undefined
          }
          hasChevron={false}
          onPress={() => onSelect(stop)}
        />
      ))}
    </>
  );
}
