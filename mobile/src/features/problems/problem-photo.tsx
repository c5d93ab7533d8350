import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/tokens';
import { PhotoGrid } from '../tracking/proof/photo-grid';

/** Renders nothing unless the event is a problem of the current booking, with a photo. */
export function ProblemPhoto({
  delivery,
  eventId,
}: {
  delivery: Delivery;
  eventId: string;
}): ReactElement | null {
  const event = delivery.timeline.find(
    ({ id, bookingId }) => id === eventId && bookingId === delivery.bookingId,
  );
  if (!event?.problem?.photoId) return null;

  return (
    <View style={styles.photo}>
      <PhotoGrid deliveryId={delivery.id} photoIds={[event.problem.photoId]} />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { marginTop: spacing.sm } });
