import { ApiError } from '@fleetbook/domain/common/errors';
import type { FastifyRequest } from 'fastify';

import type { AuthenticatedSession, RequestContext, ServerContext, SessionContext } from '../context';
import { authenticateToken } from '../features/auth/sessions.service';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
  interface FastifyRequest {
    session: AuthenticatedSession | null;
  }
  interface FastifyContextConfig {
    /** Who can call the route. Without it, only a member of a company can. */
    access?: 'public' | 'session';
  }
}

/** Runs before the body is read, so an anonymous caller cannot make the server parse one. */
export async function checkAccess(request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.session = token === undefined ? null : await authenticateToken(request.server.context, token);

  if (access === 'session') getSessionContext(request);
  else getRequestContext(request);
}

export function getSessionContext({ server, session }: FastifyRequest): SessionContext {
  if (session === null) throw new ApiError('unauthenticated', 'The bearer token is missing or not valid');
  return { ...server.context, session };
}

export function getRequestContext(request: FastifyRequest): RequestContext {
  const context = getSessionContext(request);
  const { member, userId } = context.session;
  if (member === null) throw new ApiError('membership-required', `User ${userId} belongs to no company`);
  return { ...context, member };
}
