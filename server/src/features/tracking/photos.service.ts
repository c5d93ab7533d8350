import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { MAX_PHOTOS_PER_JOB, type PhotoList } from '@fleetbook/domain/tracking/photos.schemas';

import type { RequestContext } from '../../context';
import { type DeliveryRow, lockDelivery, readDeliveryRow } from '../deliveries/deliveries.queries';
import { publishDeliveryChange } from '../deliveries/delivery-events';
import { readDriverJob } from './driver-access';
import { encodePhoto } from './encode-photo';
import { findPhoto, insertPhotoIfAbsent, readPhotoIds } from './photos.queries';

interface PhotoKey {
  id: string;
  photoId: string;
}

/** The first upload of a photo id is kept, so a proof cannot be altered afterwards. */
export async function savePhoto(
  { database, clock, member }: RequestContext,
  { id: deliveryId, photoId }: PhotoKey,
  image: Buffer,
): Promise<void> {
  // Refuse before the costly decoding.
  requireUploadableBookingId(member, await readDriverJob(database, member, deliveryId));
  const jpeg = await encodePhoto(image);

  await database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    const bookingId = requireUploadableBookingId(member, delivery);
    const photoIds = await readPhotoIds(transaction, bookingId);
    if (photoIds.includes(photoId)) return;
    if (photoIds.length >= MAX_PHOTOS_PER_JOB) {
      throw new ApiError('invalid-photo', `A job holds at most ${MAX_PHOTOS_PER_JOB} photos`);
    }

    const createdAt = clock.now().toISOString();
    await insertPhotoIfAbsent(transaction, { id: photoId, deliveryId, bookingId, jpeg, createdAt });
    await publishDeliveryChange(transaction, delivery);
  });
}

function requireUploadableBookingId(member: Member, { id, bookingId, status }: DeliveryRow): string {
  if (member.companyType !== 'carrier')
    throw new ApiError('forbidden', 'Only the carrier can upload a photo');
  if (bookingId === null || status === 'requested') {
    throw new ApiError('invalid-transition', `Delivery ${id} has no accepted booking`);
  }
  return bookingId;
}

export async function listPhotos(
  { database, member }: RequestContext,
  deliveryId: string,
): Promise<PhotoList> {
  const { bookingId } = await readDeliveryRow(database, member, deliveryId);
  return { photoIds: bookingId === null ? [] : await readPhotoIds(database, bookingId) };
}

export async function getPhoto(
  { database, member }: RequestContext,
  { id, photoId }: PhotoKey,
): Promise<Buffer> {
  const delivery = await readDeliveryRow(database, member, id);
  const photo = await findPhoto(database, id, photoId);
  // A carrier does not see the photos of a carrier that had the delivery earlier.
  const isVisible = member.companyType === 'shipper' || photo?.bookingId === delivery.bookingId;
  return requireFound(isVisible ? photo : undefined, 'photo', photoId).jpeg;
}
