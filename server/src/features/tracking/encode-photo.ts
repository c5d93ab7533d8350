import { ApiError } from '@fleetbook/domain/common/errors';
import { MAX_PHOTO_PIXEL_COUNT } from '@fleetbook/domain/tracking/photos.schemas';
import sharp from 'sharp';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 82;

// The setting is process-wide. It keeps uploads away from the other decoders, such as SVG and TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is decoded twice.
sharp.cache(false);

/** Returns an upright JPEG. sharp writes no metadata, so the GPS tags are gone. */
export async function encodePhoto(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXEL_COUNT, failOn: 'error' })
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid-photo',
      `The body must be a complete JPEG, PNG or WebP image of at most ${MAX_PHOTO_PIXEL_COUNT / 1e6} megapixels`,
    );
  }
}
