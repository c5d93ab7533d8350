// The server of the Jest and Playwright tests, which run it as a child process. It prints its URL when ready.
import { systemClock } from '@fleetbook/server/adapters/system-clock';
import { sweepAlerts } from '@fleetbook/server/features/alerts/alerts.jobs';
import { startWorker } from '@fleetbook/server/jobs/worker';

import { createDevServer } from '../../../dev/create-dev-server';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/database-server';
import { createFakeContext } from '../../../dev/fake-context';

const databaseUrl = await createTemporaryDatabase();
const context = createFakeContext(databaseUrl, systemClock);
const app = createDevServer(context);
// The worker sweeps once a minute, which is too long for a test to wait.
app.post('/test/alert-sweeps', { config: { access: 'public' } }, () => sweepAlerts(context));
const worker = startWorker(context);
// A Jest worker that is busy transforming files would miss the close of an idle connection, and reuse it.
app.server.keepAliveTimeout = 0;
const url = await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 0) });
context.settings.publicUrl = url;
console.log(url);

async function stopServer() {
  app.server.closeAllConnections();
  await Promise.all([app.close(), worker.stop()]);
  await context.pool.end();
  await dropDatabase(databaseUrl);
  process.exit();
}

process.once('SIGTERM', stopServer);
process.once('SIGINT', stopServer);
