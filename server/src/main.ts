import { once } from 'node:events';

import { createExpoNotifier } from './adapters/expo-notifier';
import { createDatasetGeocoder } from './adapters/places/dataset-geocoder';
import { importPlaces } from './adapters/places/import-places';
import { createPhotonGeocoder } from './adapters/places/photon-geocoder';
import { randomCodeGenerator } from './adapters/random-code-generator';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStripeGateway } from './adapters/stripe/stripe-gateway';
import { systemClock } from './adapters/system-clock';
import type { ServerContext } from './context';
import { createServer } from './create-server';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { type Environment, parseEnvironment } from './environment';
import { createMetricsServer } from './http/metrics';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';

const SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 5;
const SIGN_IN_CODE_HASH_COST = 16_384;

function createContext(environment: Environment): ServerContext {
  const logger = createLogger(environment.LOG_LEVEL);
  const connection = connectDatabase(environment.DATABASE_URL, logger, environment.DATABASE_POOL_SIZE);
  const dataset = createDatasetGeocoder(connection.database);
  const {
    STRIPE_API_URL: apiUrl,
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
  } = environment;

  return {
    ...connection,
    logger,
    clock: systemClock,
    geocoder: environment.PHOTON_URL
      ? createPhotonGeocoder({ url: environment.PHOTON_URL, dataset, logger })
      : dataset,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    notifier: createExpoNotifier({
      url: environment.EXPO_PUSH_URL,
      accessToken: environment.EXPO_ACCESS_TOKEN,
    }),
    paymentGateway:
      secretKey && webhookSecret ? createStripeGateway({ apiUrl, secretKey, webhookSecret, logger }) : null,
    signInCodeGenerator: randomCodeGenerator,
    settings: {
      publicUrl: environment.PUBLIC_URL,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      signInRequestsPerIpPerHour: environment.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
      signInCodesPerEmailPerHour: SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
      signInCodeHashCost: SIGN_IN_CODE_HASH_COST,
    },
  };
}

async function runServer(environment: Environment): Promise<void> {
  const context = createContext(environment);
  const { logger, pool } = context;
  await pool.query('SELECT').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  await migrateDatabase(context);
  await importPlaces(pool, (message) => logger.info(message));

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const app = createServer(context);
  const metricsServer = environment.METRICS_PORT === undefined ? undefined : createMetricsServer(app);
  await metricsServer?.listen({ host: environment.METRICS_HOST, port: environment.METRICS_PORT });
  const worker = startWorker(context);
  await app.listen({ host: environment.HOST, port: environment.PORT });

  await stopSignal;
  logger.info('Draining requests, sockets and jobs');
  // close() would wait for the keep-alive timeout of a connection whose request is still in progress.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await Promise.all([app.close(), worker.stop(), metricsServer?.close()]);
  await pool.end();
}

try {
  await runServer(parseEnvironment(process.env));
} catch (error) {
  console.error(error instanceof Error && error.cause === undefined ? error.message : error);
  process.exit(1);
}
