import { randomUUID } from 'node:crypto';

import { MAX_PROBLEMS_PER_JOB } from '@fleetbook/domain/problems/problems.schemas';
import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { resolveProblems } from '@fleetbook/mobile/src/features/problems/problems.api';
import { getJobIdentity } from '@fleetbook/mobile/src/features/trips/job';
import { getOwnerId } from '@fleetbook/mobile/src/sync/outbox/outbox-owner';
import { describe, expect, test } from 'vitest';

import { reportProblem } from '../../support/server/alert-factories';
import { createDriverPhone, loseResponse } from '../../support/server/driver-phone';
import {
  createAssignedJob,
  createJobInStatus,
  getTimeAfter,
  recordStatus,
} from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';
import { fetchPhoto, handOver } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function readEvents({ shipper, delivery }, type = 'problemReported') {
  return (await getDelivery(shipper, delivery.id)).timeline.filter((event) => event.type === type);
}

describe('reporting', () => {
  test('puts the problem on the timeline with its note and photo', async () => {
    const job = await createJobInStatus(server, 'inTransit');
    const photoId = randomUUID();

    await reportProblem(job, { type: 'damage', note: 'Two pallets tipped.', photoId });

    expect(await readEvents(job)).toMatchObject([
      { problem: { type: 'damage', photoId }, note: 'Two pallets tipped.' },
    ]);
  });

  test('raises one alert for several problems', async () => {
    const job = await createAssignedJob(server);
    await reportProblem(job);

    expect((await reportProblem(job, { type: 'delay' })).alerts).toEqual(['problem']);
  });

  test.each(['shipper', 'carrier'])('sends the %s the problem and the note', async (office) => {
    const job = await createAssignedJob(server);
    const inbox = await watchInbox(job[office]);

    await reportProblem(job, { note: 'Flat tyre.' });

    expect(await inbox.readPushes()).toMatchObject([
      { title: expect.stringContaining('Problem: Breakdown'), body: 'Marek Kowal: Flat tyre.' },
    ]);
  });

  test('notifies once for a replayed report', async () => {
    const job = await createAssignedJob(server);
    const inbox = await watchInbox(job.shipper);
    const id = randomUUID();

    await Promise.all([reportProblem(job, { id }), reportProblem(job, { id })]);

    expect(await inbox.readPushes()).toHaveLength(1);
  });

  test("corrects the time for the phone's clock", async () => {
    const job = await createAssignedJob(server);

    await reportProblem(job, { at: getTimeAfter(server, -1.5), sentAt: getTimeAfter(server, -1) });

    expect(await readEvents(job)).toMatchObject([{ at: getTimeAfter(server, -0.5) }]);
  });

  test('keeps a report that arrives after the delivery, without an alert', async () => {
    const job = await createJobInStatus(server, 'delivered');

    const delivery = await reportProblem(job, { type: 'damage' });

    expect(delivery.timeline.at(-1).type).toBe('problemReported');
    expect(delivery.alerts).toEqual([]);
  });

  test('tells a replaced driver that the job was reassigned', async () => {
    const job = await createAssignedJob(server);
    await handOver(job);

    await expect(reportProblem(job)).rejects.toMatchObject({ code: 'job-reassigned' });
  });

  test('refuses a report past the limit', async () => {
    const job = await createAssignedJob(server);
    await Promise.all(Array.from({ length: MAX_PROBLEMS_PER_JOB }, () => reportProblem(job)));

    await expect(reportProblem(job)).rejects.toMatchObject({ code: 'too-many-problems' });
  });
});

describe('resolving', () => {
  test('ends the alert of a delay with the next status', async () => {
    const job = await createAssignedJob(server);
    await reportProblem(job, { type: 'delay' });

    expect((await recordStatus(job.driver, job.delivery.id, 'atPickup')).alerts).toEqual([]);
  });

  test('ends the alert when an office resolves the problem', async () => {
    const job = await createAssignedJob(server);
    await reportProblem(job);

    expect((await resolveProblems(job.carrier, job.delivery.id)).alerts).toEqual([]);
  });

  test('records once who resolved it', async () => {
    const job = await createAssignedJob(server);
    await reportProblem(job);

    await resolveProblems(job.carrier, job.delivery.id);
    await resolveProblems(job.shipper, job.delivery.id);

    expect(await readEvents(job, 'problemResolved')).toMatchObject([{ recordedBy: 'Anna Nowak' }]);
  });
});

describe('through the outbox', () => {
  async function recordOnPhone({ hasPhoto = false } = {}) {
    const job = await createAssignedJob(server);
    const phone = await createDriverPhone(job);
    const photoId = hasPhoto ? (await phone.photos.addPhoto('camera')).photoId : undefined;
    await phone.recorder.recordProblem(getOwnerId(job.driver.member), getJobIdentity(job.delivery), {
      type: 'breakdown',
      photoId,
    });
    return { ...job, phone, photoId };
  }

  test('sends the report with its original time, and its photo, after a restart', async () => {
    const { phone, photoId, ...job } = await recordOnPhone({ hasPhoto: true });
    server.clock.advance({ hours: 1 });
    phone.restart();

    await phone.flush();

    expect(await readEvents(job)).toMatchObject([{ at: getTimeAfter(server, -1), problem: { photoId } }]);
    expect((await fetchPhoto(job.shipper, job.delivery.id, photoId)).status).toBe(200);
  });

  test('stores the report once when the response is lost', async () => {
    const { phone, ...job } = await recordOnPhone();
    phone.intercept = loseResponse;
    await phone.flush();
    phone.intercept = undefined;

    await phone.flush();

    expect(await readEvents(job)).toHaveLength(1);
    expect(await phone.listUnsent()).toEqual([]);
  });

  test('keeps an unsent report and its photo when the arrival is undone', async () => {
    const { phone } = await recordOnPhone({ hasPhoto: true });
    await phone.tap('atPickup');

    await phone.undo();

    expect(await phone.listUnsent()).toEqual([
      ['problem', 1, null],
      ['photo', 1, null],
    ]);
  });

  test('sets the report aside when the job was cancelled', async () => {
    const { phone, shipper, delivery } = await recordOnPhone();
    await cancelDelivery(shipper, delivery.id);

    await phone.flush();

    expect(await phone.listUnsent()).toEqual([['problem', 1, 'job-cancelled']]);
  });
});
