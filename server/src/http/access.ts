import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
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

  if (access === 'session') requireSession(request);
  else requireMember(request);
}

function requireSession({ session }: FastifyRequest): AuthenticatedSession {
  if (session === null) throw new ApiError('unauthenticated', 'The bearer token is missing or not valid');
  return session;
}

export function requireMember(request: FastifyRequest): Member {
  const { member, userId } = requireSession(request);
  if (member === null) throw new ApiError('membership-required', `User ${userId} belongs to no company`);
  return member;
}

export function getSessionContext(request: FastifyRequest): SessionContext {
  return { ...request.server.context, session: requireSession(request) };
}

export function getRequestContext(request: FastifyRequest): RequestContext {
  return { ...getSessionContext(request), member: requireMember(request) };
}
