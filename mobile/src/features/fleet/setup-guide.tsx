import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ProgressSteps } from '../../ui/progress-steps';
import { Heading, Text } from '../../ui/text';
import { useCurrentSlots, useDrivers } from './fleet.queries';

const STEP_NAMES = ['Truck', 'Driver', 'Published slot'];

/** The next step towards a request, for a carrier that has a truck. Renders nothing once all are done. */
export function SetupGuide({ truckId }: { truckId: string }): ReactNode {
  const drivers = useDrivers(false).data;
  const publishedSlots = useCurrentSlots({ published: true, limit: 1 }).data;

  if (drivers?.length === 0) {
    return (
      <SetupStep
        completedCount={1}
        title="Next, add a driver"
        text="You choose a driver each time you accept a request."
      >
        <Button label="Add driver" size="medium" onPress={() => router.push('/drivers/new')} />
      </SetupStep>
    );
  }
  if (drivers !== undefined && publishedSlots?.length === 0) {
    return (
      <SetupStep
        completedCount={2}
        title="Publish a slot to get requests"
        text="Shippers cannot find your trucks yet. Say when one is available, where, and at what rate."
      >
        <Button
          label="Offer a truck"
          size="medium"
          onPress={() => router.push(`/trucks/${truckId}/new-slot`)}
        />
      </SetupStep>
    );
  }
  return null;
}

interface SetupStepProps {
  completedCount: number;
  title: string;
  text: string;
  children: ReactNode;
}

function SetupStep({ completedCount, title, text, children }: SetupStepProps): ReactNode {
  return (
    <Card>
      <ProgressSteps steps={STEP_NAMES} completedCount={completedCount} hasLabels />
      <Column gap="xs">
        <Heading>{title}</Heading>
        <Text tone="secondary">{text}</Text>
      </Column>
      {children}
    </Card>
  );
}
