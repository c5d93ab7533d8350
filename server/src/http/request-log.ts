import type { FastifyReply, FastifyRequest } from 'fastify';

/** Logs the route's pattern instead of the URL, which can hold a token or a search text. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      memberUid: request.session?.member?.uid,
    },
    'Request completed',
  );
}
