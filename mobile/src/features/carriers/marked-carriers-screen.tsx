import type { Carrier } from '@fleetbook/domain/carriers/carriers.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryList } from '../../sync/components/query-list';
import { Avatar } from '../../ui/avatar';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/format/use-formatter';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Section } from '../../ui/section';
import { formatCarrierRecord, PREFERENCE_LABELS } from './carrier-labels';
import { useMarkedCarriers } from './carriers.queries';

export function MarkedCarriersScreen(): ReactElement {
  return (
    <StackScreen title="Your carriers">
      <QueryList
        query={useMarkedCarriers()}
        subject="your carriers"
        estimatedItemHeight={68}
        renderItem={(carrier) => <CarrierRow carrier={carrier} />}
        empty={
          <EmptyState
            illustration="truck"
            title="No carriers marked yet"
            text="Tap a carrier’s name in Find capacity to list it first or to block it."
            action={{ label: 'Go to deliveries', onPress: () => router.dismissTo('/deliveries') }}
          />
        }
      />
    </StackScreen>
  );
}

function CarrierRow({ carrier }: { carrier: Carrier }): ReactElement {
  const formatter = useFormatter();
  const { label, tone } = PREFERENCE_LABELS[carrier.preference];
  return (
    <Section>
      <ListRow
        leading={<Avatar name={carrier.name} />}
        title={carrier.name}
        subtitle={formatCarrierRecord(carrier.record, formatter)}
        value={label}
        valueTone={tone}
        onPress={() => router.push(`/carriers/${carrier.id}`)}
      />
    </Section>
  );
}
