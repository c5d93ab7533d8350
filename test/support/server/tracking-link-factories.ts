import { createTrackingLink } from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';

/** Shares the job's delivery, and returns the page's URL on the test server. */
export async function shareJob({ shipper, delivery }) {
  const { url } = await createTrackingLink(shipper, delivery.id);
  return shipper.baseUrl + new URL(url).pathname;
}
