import { describe, expect, test } from 'vitest';

import { createFakeOutboxStore } from '../../../dev/fakes/mobile/fake-outbox-store';
import { createOutboxFile } from '../../support/server/sqlite-outbox-store';

const JOB = { deliveryId: 'delivery-1', jobName: 'D-1042 · Łódź → Köln' };
const AT = '2027-01-11T08:00:00.000Z';
const FIX = {
  lat: 52.229_712_345_678_9,
  lng: 21.0122,
  at: AT,
  speedKph: null,
  heading: 90,
  accuracyMeters: 8,
};
const PING = { ...JOB, kind: 'ping', fix: FIX };
const PHOTO = { ...JOB, kind: 'photo', photoId: 'photo-1' };

function buildStatus(status, proof?) {
  return { ...JOB, kind: 'status', id: `${status}-id`, status, at: AT, proof };
}

async function listPending(store, queueName = 'updates', limit = 10) {
  return (await store.readPending('owner', queueName, limit)).map(({ entry }) => entry);
}

describe.each([
  ['SQLite', () => createOutboxFile().openStore()],
  ['fake', () => createFakeOutboxStore()],
])('%s outbox store', (_name, createStore) => {
  async function createFilledStore(entries) {
    const store = createStore();
    await store.append('owner', entries);
    return store;
  }

  test('returns entries unchanged, oldest first', async () => {
    const entries = [
      PING,
      buildStatus('delivered', { recipient: `O'Brien "Jr"`, note: 'a\nb; drop table 🚚' }),
    ];

    expect(await listPending(await createFilledStore(entries))).toEqual(entries);
  });

  test('returns at most the limit', async () => {
    expect(await listPending(await createFilledStore([PING, PING, PING]), 'updates', 2)).toHaveLength(2);
  });

  test('keeps photos in a queue of their own', async () => {
    const store = await createFilledStore([PHOTO, PING]);

    expect([await listPending(store), await listPending(store, 'photos')]).toEqual([[PING], [PHOTO]]);
  });

  test('hides the entries of another owner', async () => {
    const store = await createFilledStore([PING]);

    expect(await store.readPending('other', 'updates', 10)).toEqual([]);
    expect(await store.readJobEntries('other', JOB.deliveryId)).toEqual([]);
    expect(await store.readGroups('other')).toEqual([]);
  });

  test('skips a refused entry', async () => {
    const store = await createFilledStore([buildStatus('atPickup'), PING]);

    await store.setRefusal(await store.readPending('owner', 'updates', 1), 'job-cancelled');

    expect(await listPending(store)).toEqual([PING]);
  });

  test('returns a retried entry to its original position', async () => {
    const store = await createFilledStore([buildStatus('atPickup'), PING]);
    const refused = await store.readPending('owner', 'updates', 1);
    await store.setRefusal(refused, 'trip-in-progress');

    await store.setRefusal(refused, null);

    expect(await listPending(store)).toEqual([buildStatus('atPickup'), PING]);
  });

  test('removes only the given entries', async () => {
    const store = await createFilledStore([PING, buildStatus('atPickup')]);

    await store.remove(await store.readPending('owner', 'updates', 1));

    expect(await listPending(store)).toEqual([buildStatus('atPickup')]);
  });

  test('groups the pings of a job under the oldest, and lists each status', async () => {
    const laterPing = { ...PING, fix: { ...FIX, lat: 53 } };
    const store = await createFilledStore([
      buildStatus('atPickup'),
      PING,
      buildStatus('inTransit'),
      laterPing,
    ]);

    expect((await store.readGroups('owner')).map(({ entry, count }) => [entry, count])).toEqual([
      [buildStatus('atPickup'), 1],
      [PING, 2],
      [buildStatus('inTransit'), 1],
    ]);
  });
});

test('opens a database that schema version 1 wrote', async () => {
  const file = createOutboxFile();
  file.connect().exec(`
    create table entries (sequence integer primary key autoincrement, owner_id text not null,
      queue_name text not null, delivery_id text not null, kind text not null, entry text not null, refusal text) strict;
    create index entries_by_queue on entries (owner_id, queue_name, sequence) where refusal is null;
    create index entries_by_job on entries (owner_id, delivery_id);
    insert into entries values (7, 'owner', 'updates', 'delivery-1', 'status',
      '{"deliveryId":"delivery-1","jobName":"D-1042 · Łódź → Köln","kind":"status","id":"atPickup-id","status":"atPickup","at":"${AT}"}',
      null);
    pragma user_version = 1;
  `);

  expect(await listPending(file.openStore())).toEqual([buildStatus('atPickup')]);
});
