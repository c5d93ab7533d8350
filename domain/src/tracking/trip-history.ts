import type { DriverStatus } from '../deliveries/delivery-status';
import type { TimelineEvent } from '../deliveries/timeline.schemas';

type DatedEvent = Pick<TimelineEvent, 'type' | 'at'>;

export interface DriverEvent extends DatedEvent {
  /** The driver who was assigned once the event had happened. */
  driverId: string | null;
}

export interface Period {
  startMs: number;
  /** Infinity while the trip continues. */
  endMs: number;
}

/** Returns the events from the arrival at pickup onwards. An undone arrival started no trip. */
export function getTripEvents<Event extends DatedEvent>(timeline: Event[]): Event[] {
  const types = timeline.map((event) => event.type);
  const arrivalIndex = types.indexOf('atPickup', types.lastIndexOf('arrivalUndone') + 1);
  return arrivalIndex === -1 ? [] : timeline.slice(arrivalIndex);
}

/** Returns when the trip reached `status`. A driver's own entry takes precedence over the office's earlier one. */
export function getStatusTime(timeline: DatedEvent[], status: DriverStatus): string | undefined {
  return getTripEvents(timeline)
    .filter((event) => event.type === status)
    .at(-1)?.at;
}

/** With entries by both the office and the driver, the trip spans the earlier start to the later end. */
function getTripPeriod(timeline: DatedEvent[]): Period | undefined {
  const events = getTripEvents(timeline);
  if (events.length === 0) return undefined;

  const getTimesMs = (...types: DatedEvent['type'][]): number[] =>
    events.filter((event) => types.includes(event.type)).map((event) => Date.parse(event.at));
  const endTimesMs = getTimesMs('delivered', 'notDelivered');
  return {
    startMs: Math.min(...getTimesMs('atPickup')),
    endMs: endTimesMs.length === 0 ? Infinity : Math.max(...endTimesMs),
  };
}

/** Returns the parts of the trip that `driverId` drove. Each handover starts a part. */
export function getDriverPeriods(timeline: DriverEvent[], driverId: string): Period[] {
  const trip = getTripPeriod(timeline);
  if (trip === undefined) return [];

  const starts = getTripEvents(timeline).filter(
    (event, index) => index === 0 || event.type === 'driverChanged',
  );
  return starts.flatMap((start, index) => {
    if (start.driverId !== driverId) return [];
    const handover = starts[index + 1];
    return {
      startMs: index === 0 ? trip.startMs : Date.parse(start.at),
      endMs: handover === undefined ? trip.endMs : Date.parse(handover.at),
    };
  });
}
