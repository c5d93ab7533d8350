import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { Section } from '../../../ui/section';
import { Heading } from '../../../ui/text';
import { useCallPhone } from '../../../ui/use-call-phone';
import { ArchiveButton, RestoreButton } from '../archive-button';
import { useUpdateDriver } from '../fleet.mutations';
import { useDriver } from '../fleet.queries';
import { DriverInviteCard } from './driver-invite-card';
import { DriverStatusPill } from './driver-status-pill';

export function DriverScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDriver(id)} title="Driver" subject="this driver">
      {(driver) => <DriverOverview driver={driver} />}
    </QueryScreen>
  );
}

function DriverOverview({ driver }: { driver: Driver }): ReactNode {
  const archiveProps = { record: 'driver', name: driver.name, update: useUpdateDriver(driver.id) } as const;
  const hasApp = driver.memberUid !== null;
  const accessConsequence = hasApp
    ? 'They can still sign in until an admin removes them from Members.'
    : 'Any invite code of theirs stops working.';

  return (
    <StackScreen
      title="Driver"
      action={
        <IconButton
          icon={Pencil}
          label="Edit driver"
          onPress={() => router.push(`/drivers/${driver.id}/edit`)}
        />
      }
      footer={driver.archived && <RestoreButton {...archiveProps} />}
    >
      <ScrollContent>
        <Card>
          <Row gap="lg">
            <Avatar name={driver.name} size="large" />
            <Column fill gap="xs">
              <Heading>{driver.name}</Heading>
              <Row>
                <DriverStatusPill driver={driver} />
              </Row>
            </Column>
          </Row>
        </Card>
        <DriverFacts driver={driver} />
        {!driver.archived && !hasApp && <DriverInviteCard driver={driver} />}
        {!driver.archived && (
          <ArchiveButton
            {...archiveProps}
            consequences={`You can no longer choose them for a job. ${accessConsequence}`}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

function DriverFacts({ driver }: { driver: Driver }): ReactNode {
  const callPhone = useCallPhone();

  // Deleting an account erases the phone and licence numbers of its driver record.
  if (driver.phone === '') return null;
  return (
    <Section>
      <ListRow
        icon={Phone}
        title={driver.phone}
        subtitle="Phone"
        value="Call"
        valueTone="accent"
        hasChevron={false}
        accessibilityLabel={`Call ${driver.phone}`}
        onPress={() => void callPhone(driver.phone)}
      />
      <ListRow icon={IdCard} title={driver.licenceNo} subtitle="Licence number" />
    </Section>
  );
}
