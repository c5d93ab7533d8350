import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import {
  createTrackingLink,
  getTrackingLink,
  revokeTrackingLink,
} from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { createAssignedJob, createJobInStatus, createShipper } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { createJobLoadedAgo, postPings } from '../../support/server/tracking-factories';
import { shareJob } from '../../support/server/tracking-link-factories';

const logLines = [];
const server = await startTestServer((context) => {
  context.logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
});

async function readPage(url) {
  return (await fetch(url)).text();
}

async function createJobNearPoznan(given = {}) {
  const job = await createJobLoadedAgo(server, 6, given);
  await postPings(job, [{ lat: PLACES.poznan.lat, lng: PLACES.poznan.lng }]);
  return job;
}

describe('link', () => {
  test('does not exist until the shipper creates it', async () => {
    const { shipper, delivery } = await createAssignedJob(server);

    expect(await getTrackingLink(shipper, delivery.id)).toEqual({ url: null });
  });

  test('stays the same when it is shared again', async () => {
    const job = await createAssignedJob(server);

    expect(await shareJob(job)).toBe(await shareJob(job));
  });

  test('stays ended after a revocation, also when a new link is created', async () => {
    const job = await createAssignedJob(server);
    const url = await shareJob(job);

    await revokeTrackingLink(job.shipper, job.delivery.id);
    await shareJob(job);

    expect(await readPage(url)).toContain('This link has ended');
  });

  test.each([
    [{ hours: 47, minutes: 59 }, 200],
    [{ hours: 48 }, 404],
  ])('answers %o after delivery with status %i', async (duration, expectedStatus) => {
    const url = await shareJob(await createJobInStatus(server, 'delivered'));

    server.clock.advance(duration);

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  test('ends when the delivery is cancelled', async () => {
    const job = await createAssignedJob(server);
    const url = await shareJob(job);

    await cancelDelivery(job.shipper, job.delivery.id);

    expect(await readPage(url)).toContain('This link has ended');
  });

  test('cannot be created for a cancelled delivery', async () => {
    const { shipper, delivery } = await createAssignedJob(server);
    await cancelDelivery(shipper, delivery.id);

    await expect(createTrackingLink(shipper, delivery.id)).rejects.toMatchObject({ code: 'tracking-ended' });
  });

  test.each(['0'.repeat(32), 'truncated', '%00'])(
    'shows the ended page for the unknown token %s',
    async (token) => {
      expect(await readPage(`${server.url}/track/${token}`)).toContain('This link has ended');
    },
  );

  test('keeps its token out of the log', async () => {
    const url = await shareJob(await createAssignedJob(server));
    logLines.length = 0;

    await readPage(url);

    await expect.poll(() => logLines.join('')).toContain('/track/:token');
    expect(logLines.join('')).not.toContain(url.split('/').at(-1));
  });
});

describe('page', () => {
  test('shows the estimate and the nearest town', async () => {
    const page = await readPage(await shareJob(await createJobNearPoznan()));

    expect(page).toMatch(/Arrives about \d\d:\d\d.*On time.*Near Poznań/s);
  });

  test('says since when a truck has been silent', async () => {
    const url = await shareJob(await createJobNearPoznan());

    server.clock.advance({ minutes: 6 });

    expect(await readPage(url)).toMatch(/Last seen near Poznań.*No signal since 09:00/s);
  });

  test('holds no price, phone number, coordinate, name of a person or cargo', async () => {
    const dropoff = { contactName: 'Jana Weber', contactPhone: '+49 30 555 0142' };
    const job = await createJobNearPoznan({ deliveryInput: { dropoff } });
    const coordinates = [PLACES.poznan, PLACES.warsaw, PLACES.berlin].flatMap(({ lat, lng }) => [lat, lng]);
    const privateTexts = [
      job.booking.price,
      '+48',
      '+49',
      'Marek',
      'Weber',
      job.delivery.cargo,
      ...coordinates,
    ];

    const page = await readPage(await shareJob(job));

    expect(privateTexts.filter((text) => page.includes(String(text)))).toEqual([]);
  });

  test("escapes users' text", async () => {
    const shipper = await createShipper(server, { name: '<b>Lis & "Syn"</b>' });

    const page = await readPage(await shareJob(await createAssignedJob(server, { shipper })));

    expect(page).toContain('&lt;b&gt;Lis &amp; &quot;Syn&quot;&lt;/b&gt;');
  });

  test('forbids caching, indexing, referrers and other origins', async () => {
    const { headers } = await fetch(await shareJob(await createAssignedJob(server)));

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });
});
