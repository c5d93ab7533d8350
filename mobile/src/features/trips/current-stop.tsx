import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { calculateRoadDistanceKm } from '@fleetbook/domain/places/distance';
import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { RouteDestination } from '../../ports/links';
import { Button, ButtonRow } from '../../ui/button';
import { useFormatter } from '../../ui/format/use-formatter';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useCallPhone } from '../../ui/use-call-phone';
import {
  formatAddress,
  formatStopWindow,
  formatTown,
  getStreetLine,
  STOP_LABELS,
} from '../deliveries/delivery-labels';
import { getCurrentStopKind, type Job } from './job';
import { TripEstimate } from './trip-estimate';

/** The title size holds about two lines of this many characters. */
const MAX_LARGE_ADDRESS_LENGTH = 36;

/** A pin at the town's centre would lead the truck to the wrong place, so the map app gets the address. */
function getRouteDestination(stop: Stop): RouteDestination {
  return stop.isTownCentre
    ? { address: `${formatAddress(stop)}, ${stop.country}` }
    : { lat: stop.lat, lng: stop.lng };
}

export function CurrentStop({ job, position }: { job: Job; position: Position | null }): ReactElement {
  const { links } = useDependencies();
  const formatter = useFormatter();
  const toast = useToast();
  const callPhone = useCallPhone();
  const kind = getCurrentStopKind(job);
  const stop = job[kind];
  const { contactPhone } = stop;

  const hasArrived = job.status === 'atPickup' || job.status === 'atDropoff';
  const distance =
    job.status === 'inTransit' &&
    formatter.formatDistance(calculateRoadDistanceKm(position ?? job.pickup, stop), 0);
  const overline = [hasArrived ? 'You are here' : 'Next stop', STOP_LABELS[kind], distance];
  const details = [getStreetLine(stop) && formatTown(stop), formatStopWindow(stop, formatter)];

  async function openRoute(): Promise<void> {
    if (!(await links.openRoute(getRouteDestination(stop)))) toast.showError('This phone has no map app.');
  }

  return (
    <Column gap="lg">
      <Column gap="none">
        <Text variant="caption" tone="secondary">
          {overline.filter(Boolean).join(' · ')}
        </Text>
        <Heading
          variant={stop.address.length > MAX_LARGE_ADDRESS_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.5}
        >
          {stop.address}
        </Heading>
        <Text variant="bodyMedium" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <TripEstimate job={job} position={position} />
      </Column>
      <ButtonRow hasEqualWidths>
        <Button variant="secondary" icon={Navigation} label="Navigate" onPress={() => void openRoute()} />
        {contactPhone !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label="Call site"
            onPress={() => void callPhone(contactPhone)}
          />
        )}
      </ButtonRow>
    </Column>
  );
}
