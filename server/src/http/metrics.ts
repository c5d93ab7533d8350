import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Measures `app`, and returns a second server for /metrics, so that the API's port never exposes them. */
export function createMetricsServer(app: FastifyInstance): FastifyInstance {
  const { database, pool } = app.context;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  });

  const addGauge = (name: string, help: string, readValue: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await readValue());
      },
    });
  addGauge('database_pool_waiting_count', 'Queries that wait for a connection', () => pool.waitingCount);
  addGauge('job_backlog_count', 'Queued jobs that are due; NaN while the database is down', () =>
    sql<{
      count: number;
    }>`select count(*)::int from graphile_worker.jobs where run_at <= now() and attempts < max_attempts`
      .execute(database)
      .then(
        ({ rows }) => rows[0]?.count ?? 0,
        () => NaN,
      ),
  );

  return Fastify().get('/metrics', (_request, reply) => {
    void reply.type(registry.contentType);
    return registry.metrics();
  });
}
