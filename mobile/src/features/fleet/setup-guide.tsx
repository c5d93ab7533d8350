import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ProgressSteps } from '../../ui/progress-steps';
import { Heading, Text } from '../../ui/text';
import { useCurrentSlots, useDrivers } from './fleet.queries';

const STEP_NAMES = ['Truck', 'Driver', 'Published slot'];

const STEPS = {
  driver: {
    completedCount: 1,
    title: 'Next, add a driver',
    text: 'You choose a driver each time you accept a request.',
  },
  slot: {
    completedCount: 2,
    title: 'Publish a slot to get requests',
    text: 'Shippers cannot find your trucks yet. Say when one is available, where, and at what rate.',
  },
};

type SetupStep = keyof typeof STEPS;

/** What a carrier with a truck still needs to take a request; null when nothing is missing, and while loading. */
export function useSetupStep(): SetupStep | null {
  const drivers = useDrivers(false).data;
  const publishedSlots = useCurrentSlots({ published: true, limit: 1 }).data;

  if (drivers === undefined) return null;
  if (drivers.length === 0) return 'driver';
  return publishedSlots?.length === 0 ? 'slot' : null;
}

export function SetupGuide({ step, truckId }: { step: SetupStep; truckId: string }): ReactElement {
  const { completedCount, title, text } = STEPS[step];
  return (
    <Card>
      <ProgressSteps steps={STEP_NAMES} completedCount={completedCount} hasLabels />
      <Column gap="xs">
        <Heading>{title}</Heading>
        <Text tone="secondary">{text}</Text>
      </Column>
      {step === 'driver' ? (
        <ButtonRow>
          <Button
            label="I drive too"
            variant="secondary"
            size="medium"
            onPress={() => router.push('/account/driving')}
          />
          <Button label="Add driver" size="medium" onPress={() => router.push('/drivers/new')} />
        </ButtonRow>
      ) : (
        <Button
          label="Offer a truck"
          size="medium"
          onPress={() => router.push(`/trucks/${truckId}/new-slot`)}
        />
      )}
    </Card>
  );
}
