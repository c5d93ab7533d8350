import { getNextDriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { TRIP_STEPS } from '../bookings/booking-labels';
import type { Job } from './job';
import { useCurrentTrip } from './trips.queries';
import { useRecordStatus } from './use-record-status';
import { useOutboxState, useOwnerId, useTripRecorder } from './use-trip-recorder';

/** The one button for the next status. A tap acts at once; Undo stays beside it until the status is sent. */
export function StatusAction({ job }: { job: Job }): ReactNode {
  const styles = useStyles();
  const { undoHeldStatus } = useTripRecorder();
  const ownerId = useOwnerId();
  const { heldStatus } = useOutboxState();
  const currentTrip = useCurrentTrip();
  const { recordStatus, confirmedStatus } = useRecordStatus(job);
  const nextStatus = getNextDriverStatus(job.status);
  useAnnouncement(confirmedStatus === null ? undefined : `${TRIP_STEPS[confirmedStatus].label}, saved`);

  if (confirmedStatus !== null) {
    return (
      <View style={[styles.control, styles.confirmation]}>
        <Icon icon={CircleCheck} tone="success" size={26} />
        <Text variant="heading" tone="success">
          {TRIP_STEPS[confirmedStatus].label}
        </Text>
      </View>
    );
  }
  if (nextStatus === undefined) return null;

  const otherTrip = nextStatus === 'atPickup' && currentTrip?.id !== job.id ? currentTrip : null;
  return (
    <Row align="flex-end">
      {heldStatus?.deliveryId === job.id && (
        <Touchable
          aria-label={`Undo ${TRIP_STEPS[heldStatus.status].label}`}
          onPress={() => void undoHeldStatus(ownerId)}
          style={[styles.control, styles.undo]}
        >
          <Icon icon={Undo2} />
          <Text variant="captionStrong">Undo</Text>
        </Touchable>
      )}
      <Column fill>
        {nextStatus === 'delivered' ? (
          <Button
            variant="driver"
            label="Add proof of delivery"
            onPress={() => router.navigate(`/trips/${job.id}/proof`)}
          />
        ) : (
          <Button
            variant="driver"
            label={TRIP_STEPS[nextStatus].label}
            disabledReason={
              otherTrip ? `Finish your current trip, ${otherTrip.reference}, first.` : undefined
            }
            onPress={() => void recordStatus(nextStatus)}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  control: {
    minHeight: sizes.driverButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  confirmation: { flexDirection: 'row', gap: spacing.sm, backgroundColor: colors.successTint },
  undo: { minWidth: sizes.driverButton, backgroundColor: colors.surfaceMuted },
}));
