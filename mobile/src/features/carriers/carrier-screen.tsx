import type { Carrier } from '@fleetbook/domain/carriers/carriers.schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../sync/components/query-screen';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { KeyValueRow } from '../../ui/key-value-row';
import { Column, Divider, Row } from '../../ui/layout';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { CardListSkeleton } from '../../ui/skeleton';
import { Heading, Text } from '../../ui/text';
import { formatTown } from '../deliveries/delivery-labels';
import { useCarrier } from './carriers.queries';
import { PreferencePicker } from './preference-picker';
import { RecordCard } from './record-card';

const TITLE = 'Carrier';

export function CarrierScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCarrier(id);

  return (
    <QueryScreen query={query} title={TITLE} subject="this carrier" skeleton={<CardListSkeleton />}>
      {(carrier) => (
        <StackScreen title={TITLE}>
          <ScrollContent onRefresh={query.refetch}>
            <IdentityCard carrier={carrier} />
            <RecordCard record={carrier.record} />
            <PreferencePicker carrier={carrier} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}

function IdentityCard({ carrier }: { carrier: Carrier }): ReactElement {
  const formatter = useFormatter();
  return (
    <Card>
      <Row gap="md" wrap>
        <Avatar name={carrier.name} size="large" />
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Heading maxFontSizeMultiplier={1.4}>{carrier.name}</Heading>
          <Text tone="secondary">{formatTown(carrier)}</Text>
        </Column>
      </Row>
      <Divider />
      <KeyValueRow label="Tax ID" value={carrier.taxId} />
      <KeyValueRow label="On Fleetbook since" value={formatter.formatDate(carrier.createdAt)} />
    </Card>
  );
}
