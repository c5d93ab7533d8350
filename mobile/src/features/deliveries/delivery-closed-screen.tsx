import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../ui/screen/message-screen';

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
    <MessageScreen screenTitle={screenTitle} illustration="truck" title={title} text={text} action={action} />
  );
}
