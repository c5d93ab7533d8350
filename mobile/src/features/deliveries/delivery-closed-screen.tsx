import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';

interface DeliveryClosedScreenProps {
  deliveryId: string;
  screenTitle: string;
  title: string;
  text: string;
}

/** Replaces a screen that the delivery's status no longer allows. */
export function DeliveryClosedScreen({
  deliveryId,
  screenTitle,
  title,
  text,
}: DeliveryClosedScreenProps): ReactElement {
  const action = { label: 'View delivery', onPress: () => router.dismissTo(`/deliveries/${deliveryId}`) };
  return (
    <StackScreen title={screenTitle}>
      <ScrollContent>
        <EmptyState illustration="truck" title={title} text={text} action={action} />
      </ScrollContent>
    </StackScreen>
  );
}
