import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ComponentProps, ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { RouteStops } from '../../ui/route-stops';
import { formatStopWindow, formatTown, getStreetLine, type StopKind } from './delivery-labels';

interface DeliveryRouteProps {
  delivery: Pick<Delivery, StopKind>;
  hasStreets?: boolean;
  /** Replaces a stop's window, as "Loaded 06:10" does. */
  times?: Partial<Record<StopKind, string>>;
}

/** Both towns with their windows. */
export function DeliveryRoute({ delivery, hasStreets = false, times }: DeliveryRouteProps): ReactElement {
  const formatter = useFormatter();

  function describeStop(kind: StopKind): ComponentProps<typeof RouteStops>[StopKind] {
    const stop = delivery[kind];
    return {
      title: formatTown(stop),
      subtitle: hasStreets ? getStreetLine(stop) : undefined,
      trailing: times?.[kind] ?? formatStopWindow(stop, formatter),
    };
  }

  return <RouteStops pickup={describeStop('pickup')} dropoff={describeStop('dropoff')} />;
}
