import type { Stop } from '../deliveries/stops.schemas';
import { calculateGreatCircleKm, type Coordinates } from '../places/distance';
import { BILLING_INTERVAL_MS } from './waiting-time';
import type { Presence, StopVisit } from './waiting.schemas';

const SITE_RADIUS_KM = 1;
const TOWN_RADIUS_KM = 25;
/** The share of the quarter hours that can lack a ping on site. */
const TOLERATED_SHARE = 0.1;

export interface PresencePing extends Coordinates {
  at: string;
  accuracyMeters: number | null;
}

type Visit = Pick<StopVisit, 'arrivedAt' | 'countedFrom' | 'leftAt'>;

/**
 * Determines whether the truck stayed at `stop` while its waiting time counted. A pin at the town centre
 * does not locate the site, so the pings can then show only that the truck stood still in that town.
 */
export function assessPresence(
  stop: Pick<Stop, 'lat' | 'lng' | 'isTownCentre'>,
  visit: Visit,
  pings: PresencePing[],
): Presence {
  const { intervalCount, pingGroups } = groupByInterval(visit, pings.filter(isPrecise));
  const samples = pingGroups.flatMap(([firstPing]) => firstPing ?? []);
  if (samples.length === 0) return 'noLocation';

  const site = stop.isTownCentre ? calculateMedianPosition(samples) : stop;
  if (calculateGreatCircleKm(site, stop) > TOWN_RADIUS_KM) return 'elsewhere';

  const onSiteCount = pingGroups.filter((group) =>
    group.some((ping) => calculateGreatCircleKm(ping, site) <= SITE_RADIUS_KM),
  ).length;
  const toleratedCount = intervalCount * TOLERATED_SHARE;
  if (samples.length - onSiteCount > toleratedCount) return 'elsewhere';
  if (intervalCount - onSiteCount > toleratedCount) return 'incomplete';
  return stop.isTownCentre ? 'townOnly' : 'confirmed';
}

function isPrecise({ accuracyMeters }: PresencePing): boolean {
  return accuracyMeters === null || accuracyMeters <= SITE_RADIUS_KM * 1000;
}

/** Groups the pings by whole quarter hour. A visit that ended before its window counts from the arrival. */
function groupByInterval(
  { arrivedAt, countedFrom, leftAt }: Visit,
  pings: PresencePing[],
): { intervalCount: number; pingGroups: PresencePing[][] } {
  const endMs = Date.parse(leftAt);
  const startMs = Date.parse(Date.parse(countedFrom) < endMs ? countedFrom : arrivedAt);
  const intervalCount = Math.max(1, Math.floor((endMs - startMs) / BILLING_INTERVAL_MS));

  const pingsByIndex = new Map<number, PresencePing[]>();
  for (const ping of pings) {
    const index = Math.floor((Date.parse(ping.at) - startMs) / BILLING_INTERVAL_MS);
    if (index >= 0 && index < intervalCount)
      pingsByIndex.set(index, [...(pingsByIndex.get(index) ?? []), ping]);
  }
  return { intervalCount, pingGroups: [...pingsByIndex.values()] };
}

function calculateMedianPosition(positions: Coordinates[]): Coordinates {
  const calculateMedian = (axis: keyof Coordinates): number =>
    positions.map((position) => position[axis]).sort((left, right) => left - right)[
      Math.floor(positions.length / 2)
    ] ?? 0;
  return { lat: calculateMedian('lat'), lng: calculateMedian('lng') };
}
