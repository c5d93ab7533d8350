import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { MapScreen } from '../../ui/screen/map-screen';
import { MapSheetContent } from '../../ui/screen/map-sheet-content';
import { TRIP_STEPS } from '../bookings/booking-labels';
import { DriverProblems } from '../problems/driver-problems';
import { DeliveryMap } from '../tracking/delivery-map';
import { BackgroundPermissionRow } from './background-permission-row';
import { CurrentStop } from './current-stop';
import { DeliveredScreen } from './delivered-screen';
import type { Job } from './job';
import { CargoCard, RouteCard } from './job-details';
import { JobScreen } from './job-screen';
import { LocationNotice, LocationPill } from './location-status';
import { RefusalNotice, useOutboxBanner } from './outbox-banner';
import { StatusAction } from './status-action';
import { TripSteps } from './trip-steps';
import { useTrackerState } from './use-trip-recorder';

export function TripScreen(): ReactElement {
  return (
    <JobScreen>
      {(job) => (job.status === 'delivered' ? <DeliveredScreen job={job} /> : <UnfinishedTrip job={job} />)}
    </JobScreen>
  );
}

function UnfinishedTrip({ job }: { job: Job }): ReactElement {
  const formatter = useFormatter();
  const banner = useOutboxBanner();
  const { trip } = useTrackerState();
  const isTracked = trip?.job.deliveryId === job.id;
  // The phone's own fix is newer than the server's, and is available offline.
  const position = (isTracked ? trip.lastKeptFix : null) ?? job.lastPos;
  const { unsentStatus } = job;

  return (
    <MapScreen
      renderMap={(padding) => <DeliveryMap delivery={{ ...job, lastPos: position }} edgePadding={padding} />}
      restingRatio={0.6}
      headerEnd={isTracked && <LocationPill />}
      banner={banner}
      footer={<StatusAction job={job} />}
    >
      <MapSheetContent>
        <RefusalNotice deliveryId={job.id} />
        {isTracked && <LocationNotice />}
        <Column gap="sm">
          <TripSteps job={job} />
          {unsentStatus !== null && banner !== null && (
            <IconText
              icon={CloudUpload}
              tone="warning"
              text={`${TRIP_STEPS[unsentStatus.status].label} ${formatter.formatShortDayTime(unsentStatus.at)} · not sent yet`}
            />
          )}
        </Column>
        <Column gap="sm">
          <CurrentStop job={job} position={position} />
          <DriverProblems job={job} />
        </Column>
        <Column>
          <CargoCard job={job} />
          <RouteCard job={job} />
          {isTracked && <BackgroundPermissionRow />}
        </Column>
      </MapSheetContent>
    </MapScreen>
  );
}
