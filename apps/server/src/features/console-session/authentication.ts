import type { CookieSerializeOptions } from '@fastify/cookie';
import type { Session, User } from '@gaugewalk/domain';
import { differenceInSeconds } from 'date-fns';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { createApiError } from '../../errors';

/** Browsers accept the `__Host-` prefix only from this exact host, never from a subdomain. */
export const SESSION_COOKIE_NAME = '__Host-gaugewalk_session';

const COOKIE_OPTIONS: CookieSerializeOptions = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
  path: '/',
};

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the console's authenticated routes. */
    supervisor: User;
  }
}

export function setSessionCookie(reply: FastifyReply, session: Session): void {
  const maxAge = differenceInSeconds(session.expires_at, reply.server.clock.now());
  reply.setCookie(SESSION_COOKIE_NAME, session.token, { ...COOKIE_OPTIONS, maxAge });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS);
}

export async function findCookieUser(request: FastifyRequest): Promise<User | undefined> {
  const token = request.cookies[SESSION_COOKIE_NAME];
  const { findSessionUser, clock } = request.server;
  return token === undefined ? undefined : findSessionUser(token, clock.now());
}

export async function requireSupervisor(request: FastifyRequest): Promise<void> {
  const user = await findCookieUser(request);
  if (user === undefined) {
    throw createApiError('unauthenticated', 'The session cookie is missing, expired or revoked');
  }
  if (user.role !== 'supervisor') {
    throw createApiError('forbidden', `Expected role supervisor, received ${user.role}`);
  }
  request.supervisor = user;
}
