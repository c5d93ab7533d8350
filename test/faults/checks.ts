import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { expect } from 'vitest';

import { findInvariantViolations } from '../support/server/state-invariants';
import { listPings } from '../support/server/tracking-factories';
import { listAllDeliveries } from './live-client';

/** Every acknowledged write of `jobs` is stored, exactly once. */
export async function expectStoredOnce(shipper, jobs) {
  const deliveries = await listAllDeliveries(shipper);
  const getEventTypes = (id) =>
    deliveries.find((delivery) => delivery.id === id)?.timeline.map(({ type }) => type);

  for (const { deliveryId, declinedDeliveryId, pingTimes, invoice, payment } of jobs) {
    expect(getEventTypes(deliveryId)).toEqual(['requested', 'accepted', ...DRIVER_STATUSES]);
    expect(getEventTypes(declinedDeliveryId)).toEqual(['requested', 'declined']);
    expect((await listPings(shipper, deliveryId)).map(({ at }) => at)).toEqual(pingTimes);
    expect(await getInvoice(shipper, invoice.id)).toMatchObject({
      number: invoice.number,
      state: 'paid',
      paymentRef: payment.processorId,
    });
  }
}

/** Nothing was created or charged beyond `jobs`, no state rule is broken, and the clients have caught up. */
export async function expectConsistency(deployment, { shipper, jobs, liveClients }) {
  expect(deployment.instances.map((instance) => instance.isRunning())).toEqual([true, true]);
  expect(await findInvariantViolations(deployment.getDatabase().pool)).toEqual({});

  const chargedIds = deployment.stripe
    .listIntents()
    .flatMap(({ id, status }) => (status === 'succeeded' ? id : []));
  expect(chargedIds.sort()).toEqual(jobs.map(({ payment }) => payment.processorId).sort());

  const deliveries = await listAllDeliveries(shipper);
  expect(deliveries).toHaveLength(2 * jobs.length);

  const statusById = Object.fromEntries(deliveries.map(({ id, status }) => [id, status]));
  for (const client of liveClients) await expect.poll(() => client.statusById).toEqual(statusById);
}

/** Returns, for each of `jobs`, how many Delivered messages the shipper has got on `channel`. */
export function countDeliveredMessages({ smtp, pushes }, channel, shipper, jobs) {
  const titles =
    channel === 'smtp'
      ? smtp.emails.filter(({ to }) => to.text === shipper.email).map(({ subject }) => subject)
      : pushes.filter(({ to }) => to.includes(shipper.email)).map(({ title }) => title);
  return jobs.map(
    ({ invoice }) =>
      titles.filter((title) => title.startsWith(`Delivered · ${invoice.delivery.reference} `)).length,
  );
}

/** Returns the row count and a checksum of the rows of each table. */
export async function readTableChecksums(pool) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`,
  );
  const checksums = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select count(*), sum(hashtextextended(t::text, 0)) from ${name} t`);
    checksums[name] = rows[0];
  }
  return checksums;
}
