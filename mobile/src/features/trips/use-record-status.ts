import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { isArrivalEarly } from '@fleetbook/domain/trips/early-arrival';
import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useFormatter } from '../../ui/format/use-formatter';
import { useToast } from '../../ui/toast';
import { TRIP_STEPS } from '../bookings/booking-labels';
import { formatAddress } from '../deliveries/delivery-labels';
import { getCurrentStopKind, getJobIdentity, type Job, STORAGE_FAILURE } from './job';
import { useLocationPermission } from './use-location-permission';
import { useOwnerId, useTripRecorder } from './use-trip-recorder';

const CONFIRMATION_DURATION_MS = 1000;

interface StatusRecording {
  recordStatus: (status: DriverStatus) => Promise<void>;
  /** Shown in place of the next button for a moment, so that a double tap cannot record two statuses. */
  confirmedStatus: DriverStatus | null;
}

export function useRecordStatus(job: Job): StatusRecording {
  const { clock, dialogs, haptics } = useDependencies();
  const recorder = useTripRecorder();
  const ownerId = useOwnerId();
  const formatter = useFormatter();
  const toast = useToast();
  const requestLocationPermission = useLocationPermission();
  const isRecording = useRef(false);
  const [confirmedStatus, setConfirmedStatus] = useState<DriverStatus | null>(null);

  useEffect(() => {
    if (confirmedStatus === null) return;
    const timer = setTimeout(() => setConfirmedStatus(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [confirmedStatus]);

  async function confirmEarlyArrival(status: DriverStatus): Promise<boolean> {
    const stop = job[getCurrentStopKind(job)];
    if (status === 'inTransit' || !isArrivalEarly(stop, clock.now())) return true;
    return dialogs.confirm({
      title: 'Already there?',
      message: `You are not expected at ${formatAddress(stop)} until ${formatter.formatDayTime(stop.windowStart, stop.timeZone)}.`,
      confirmLabel: TRIP_STEPS[status].label,
    });
  }

  async function recordStatus(status: DriverStatus): Promise<void> {
    if (isRecording.current) return;
    isRecording.current = true;
    try {
      if (!(await confirmEarlyArrival(status))) return;
      if (status === 'atPickup') await requestLocationPermission();
      setConfirmedStatus(status);
      await recorder.recordStatus(ownerId, getJobIdentity(job), status);
      haptics.play('success');
      void recorder.outbox.flushIfDue();
    } catch {
      setConfirmedStatus(null);
      toast.showError(`${STORAGE_FAILURE.title}. ${STORAGE_FAILURE.message}`);
    } finally {
      isRecording.current = false;
    }
  }

  return { recordStatus, confirmedStatus };
}
