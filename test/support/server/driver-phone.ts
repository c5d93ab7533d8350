import { randomUUID } from 'node:crypto';

import { getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getJobIdentity } from '@fleetbook/mobile/src/features/trips/job';
import { createTripRecorder } from '@fleetbook/mobile/src/features/trips/trip-recorder';
import { getOwnerId } from '@fleetbook/mobile/src/sync/outbox/outbox-owner';
import { TOKEN_KEY, writeProfile } from '@fleetbook/mobile/src/sync/session-storage';

import { createFakeAppLifecycle } from '../../../dev/fakes/mobile/fake-app-lifecycle';
import { createFakeBackgroundTask } from '../../../dev/fakes/mobile/fake-background-task';
import { createFakeLocation } from '../../../dev/fakes/mobile/fake-location';
import { createFakeNetwork, gateFetch } from '../../../dev/fakes/mobile/fake-network';
import { createFakePhotos } from '../../../dev/fakes/mobile/fake-photos';
import { createFakeStorage } from '../../../dev/fakes/mobile/fake-storage';
import { moveNorth } from './capacity-factories';
import { createOutboxFile } from './sqlite-outbox-store';

const NOTE_PROOF = { recipient: 'J. Weber', note: 'All 18 pallets, no damage.' };

/**
 * The app's outbox and tracker without screens, on real SQLite, signed in as the driver of `job`.
 * Set `phone.intercept = (request, send) => response` to stand between the phone and the server.
 */
export async function createDriverPhone({ driver, delivery }) {
  const { server } = driver;
  const file = createOutboxFile();
  const network = createFakeNetwork();
  const location = createFakeLocation();
  location.access.foreground = 'granted';
  let position = { lat: delivery.pickup.lat, lng: delivery.pickup.lng };
  let ownerId;

  const fetch = gateFetch(async (url, init) => {
    const request = {
      method: init.method,
      // The segment after the delivery's id: status-changes, pings, location-sharing or photos.
      resource: new URL(url).pathname.split('/')[4],
      body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
      signal: init.signal,
    };
    phone.requests.push(request);
    const send = () => server.fetch(url, init);
    return phone.intercept ? phone.intercept(request, send) : send();
  }, network);

  const phone = {
    serverUrl: server.url,
    fetch,
    clock: server.clock,
    idGenerator: { generateId: randomUUID },
    appLifecycle: createFakeAppLifecycle(),
    backgroundTask: createFakeBackgroundTask(),
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    photos: createFakePhotos({ fetch }),
    network,
    location,
    outboxStore: undefined,
    recorder: undefined,
    intercept: undefined,
    requests: [],

    /** Starts a new process. The previous one loses its database connection. */
    restart() {
      phone.outboxStore = file.openStore();
      phone.recorder = createTripRecorder({ ...phone });
    },
    async signIn(user) {
      await phone.secureStorage.setItem(TOKEN_KEY, user.token);
      const profile = await getProfile(user);
      await writeProfile(phone.keyValueStorage, profile);
      ownerId = getOwnerId(profile.member);
    },
    tap: (status, { proof = status === 'delivered' ? NOTE_PROOF : undefined, job = delivery } = {}) =>
      phone.recorder.recordStatus(ownerId, getJobIdentity(job), status, proof),
    undo: () => phone.recorder.undoHeldStatus(ownerId),
    flush: () => phone.recorder.outbox.flush(),
    retry: () => phone.recorder.outbox.retryRefused(ownerId, delivery.id),
    open: () => phone.recorder.outbox.open(ownerId, () => undefined),
    resumeTrip: () => phone.recorder.tracker.resumeTrip(),
    /** Advances the clock and returns the fixes of a drive north, without delivering them. */
    buildFixes: (count, { intervalSeconds = 30, stepMeters = 0 } = {}) =>
      Array.from({ length: count }, () => {
        server.clock.advance({ seconds: intervalSeconds });
        position = moveNorth(position, stepMeters / 1000);
        return { ...position, at: server.clock.now().toISOString() };
      }),
    /** Delivers fixes to the location task, and returns their timestamps. */
    async drive(count, options?) {
      const fixes = phone.buildFixes(count, options);
      await location.emitFixes(fixes);
      return fixes.map(({ at }) => at);
    },
    /** What the outbox holds, as `[status or kind, count, refusal]`. */
    listUnsent: async (member?) =>
      (await phone.outboxStore.readGroups(member ? getOwnerId(member) : ownerId)).map(
        ({ entry, count, refusal }) => [entry.status ?? entry.kind, count, refusal],
      ),
  };

  await phone.signIn(driver);
  phone.restart();
  return phone;
}

/** A phone that is tracking `job`, with nothing unsent. */
export async function createTrackingPhone(job) {
  const phone = await createDriverPhone(job);
  await phone.recorder.tracker.startTrip(getOwnerId(job.driver.member), getJobIdentity(job.delivery));
  await phone.flush();
  phone.requests.length = 0;
  return phone;
}

export async function loseResponse(_request, send) {
  await send();
  throw new TypeError('Network request failed');
}

export function answerWithError(status, code) {
  return () => Response.json({ code, message: 'Injected failure' }, { status });
}
