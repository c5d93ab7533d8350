import { randomBytes } from 'node:crypto';

import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { hasLinkEnded } from '@fleetbook/domain/tracking-links/link-expiry';
import type { TrackingLink } from '@fleetbook/domain/tracking-links/tracking-links.schemas';

import type { RequestContext, ServerContext } from '../../context';
import { lockDelivery, readDeliveryRow } from '../deliveries/deliveries.queries';
import { publishChange } from '../events/publish';
import { readLastPositions } from '../tracking/positions.queries';
import { readEventRows } from '../tracking/trips.queries';
import type { SharedDelivery } from './page/page-content';
import { deleteLink, findLinkedDelivery, findLinkToken, insertLinkIfAbsent } from './tracking-links.queries';

// Hexadecimal, because messengers cut a trailing "-" or "_" off a link.
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;
const TOKEN_BYTE_COUNT = 16;

function buildLink({ settings }: ServerContext, token: string | undefined): TrackingLink {
  return { url: token === undefined ? null : `${settings.publicUrl}/track/${token}` };
}

export async function getTrackingLink(context: RequestContext, deliveryId: string): Promise<TrackingLink> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');
  await readDeliveryRow(database, member, deliveryId);
  return buildLink(context, await findLinkToken(database, deliveryId));
}

/** A delivery has one link, so a retry or a second share returns the same one. */
export function createTrackingLink(context: RequestContext, deliveryId: string): Promise<TrackingLink> {
  const { database, clock, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const { status } = await lockDelivery(transaction, member, deliveryId);
    if (hasLinkEnded({ status, timeline: await readEventRows(transaction, deliveryId) }, clock.now())) {
      throw new ApiError(
        'tracking-ended',
        `Tracking of delivery ${deliveryId} in status "${status}" has ended`,
      );
    }

    await insertLinkIfAbsent(transaction, {
      deliveryId,
      token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
    });
    await publishChange(transaction, 'deliveries', deliveryId, { companyIds: [member.companyId] });
    return buildLink(context, await findLinkToken(transaction, deliveryId));
  });
}

export function revokeTrackingLink(
  { database, member }: RequestContext,
  deliveryId: string,
): Promise<TrackingLink> {
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    await lockDelivery(transaction, member, deliveryId);
    await deleteLink(transaction, deliveryId);
    await publishChange(transaction, 'deliveries', deliveryId, { companyIds: [member.companyId] });
    return { url: null };
  });
}

/** Returns undefined alike for an unknown, a revoked and an ended link. */
export async function findSharedDelivery(
  { database, clock, geocoder }: ServerContext,
  token: string,
): Promise<SharedDelivery | undefined> {
  const row = TOKEN_PATTERN.test(token) ? await findLinkedDelivery(database, token) : undefined;
  if (row === undefined) return undefined;

  const delivery = { ...row, timeline: await readEventRows(database, row.id) };
  if (hasLinkEnded(delivery, clock.now())) return undefined;

  const positions = await readLastPositions(database, [row.id]);
  const lastPos = row.status === 'inTransit' ? positions.get(row.id) : undefined;
  const nearestTown = lastPos && (await geocoder.findNearestTown(lastPos));
  return { ...delivery, lastPos: lastPos ?? null, nearestTownName: nearestTown?.name };
}
