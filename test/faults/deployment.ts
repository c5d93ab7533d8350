import { randomInt, randomUUID } from 'node:crypto';

import pg from 'pg';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/database/database-server';
import { startBuiltServer } from '../support/server/built-server';
import { STRIPE_SECRETS } from '../support/server/loopback-stripe';
import { startOutsideServices } from './outside-services';

async function createDatabase() {
  const { href: url } = new URL(
    `/fleetbook_faults_${randomUUID().slice(0, 8)}`,
    process.env.FAULT_DATABASE_URL,
  );
  await createDatabaseIfMissing(url);
  // Closing each connection after use keeps the test's own queries clear of the faults.
  return { url, pool: new pg.Pool({ connectionString: url, maxUses: 1 }) };
}

/** Two instances of the built server on an empty database. It is a valid `server` for `createClient`. */
export async function startDeployment() {
  const services = await startOutsideServices();
  const databases = [await createDatabase()];

  const startInstance = (port?) =>
    startBuiltServer({
      PORT: port,
      DATABASE_URL: databases.at(-1).url,
      PUBLIC_URL: 'https://api.example.com',
      MAIL_FROM: 'mail@example.com',
      SMTP_URL: services.smtp.url,
      EXPO_PUSH_URL: services.pushUrl,
      STRIPE_API_URL: services.stripe.url,
      STRIPE_SECRET_KEY: STRIPE_SECRETS.secretKey,
      STRIPE_WEBHOOK_SECRET: STRIPE_SECRETS.webhookSecret,
      // The smallest pool, so that a connection leaked during a fault soon exhausts it.
      DATABASE_POOL_SIZE: 8,
      LOG_LEVEL: 'warn',
    });
  const instances = await Promise.all([startInstance(), startInstance()]);

  return {
    ...services,
    instances,
    url: '',
    /** A load balancer without health checks: a request can reach an instance that is down. */
    fetch: (path, init) => fetch(instances[randomInt(instances.length)].url + path, init),
    getDatabase: () => databases.at(-1),
    /** Instances that start from now on use the new, empty database. */
    async switchDatabase() {
      databases.push(await createDatabase());
    },
    async restartInstance(index) {
      instances[index] = await startInstance(instances[index].port);
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      services.close();
      for (const { url, pool } of databases) {
        await pool.end();
        await dropDatabase(url);
      }
    },
  };
}
