import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Endpoint } from '@/domain/api/endpoint';
import { DomainError } from '@/domain/errors';
import { idSchema } from '@/domain/primitives';
import type { Member } from '@/server/access/member';
import type { Config } from '@/server/config';
import type { Dependencies } from '@/server/dependencies';
import { findSession, recordMembershipUse, recordSessionUse } from '@/server/features/account/sessions';

export type SessionUser = { id: string; email: string; token: string };

declare module 'fastify' {
  interface FastifyRequest {
    user: SessionUser | null;
    member: Member | null;
  }
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
}

const SESSION_COOKIE_NAME = 'frontage_session';
// The longest lifetime that browsers accept. The server expires an unused session much earlier.
const SESSION_COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

function getCookieOptions(config: Config): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'strict', secure: config.publicUrl.startsWith('https:') };
}

export function setSessionCookie(reply: FastifyReply, config: Config, token: string): void {
  reply.setCookie(SESSION_COOKIE_NAME, token, { ...getCookieOptions(config), maxAge: SESSION_COOKIE_MAX_AGE_SECONDS });
}

export function clearSessionCookie(reply: FastifyReply, config: Config): void {
  reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(config));
}

function isSameOrigin(request: FastifyRequest, config: Config): boolean {
  const { origin } = request.headers;
  return origin === config.publicUrl || origin === `${request.protocol}://${request.host}`;
}

/** Reads the bearer token or, without one, the cookie, which authorises a write only from the web app's origin. */
function readToken(request: FastifyRequest, config: Config): string | undefined {
  const bearerToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (bearerToken) return bearerToken;

  const cookieToken = request.cookies[SESSION_COOKIE_NAME];
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  if (cookieToken && !isRead && !isSameOrigin(request, config)) {
    throw new DomainError('forbidden', `Open Frontage at ${config.publicUrl} to make changes.`);
  }
  return cookieToken;
}

/** Sets `request.user` and `request.member`. A route requires both unless its `access` opts out. */
export async function authenticateRequest(request: FastifyRequest, { pool, config }: Dependencies): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;

  const token = readToken(request, config);
  const orgId = access === 'user' ? null : (idSchema.safeParse(request.headers['x-org-id']).data ?? null);
  const session = token ? await findSession(pool, token, orgId) : null;
  const expectedUserId = request.headers['x-user-id'];
  if (!token || !session || (expectedUserId && expectedUserId !== session.userId)) {
    throw new DomainError('unauthenticated', 'Sign in to continue.');
  }

  if (!session.isSessionRecentlyUsed) await recordSessionUse(pool, token);
  if (session.member && !session.isMembershipRecentlyUsed) await recordMembershipUse(pool, session.member);
  if (access !== 'user' && !session.member) {
    throw new DomainError('forbidden', 'You do not have access to this organisation.');
  }
  request.user = { id: session.userId, email: session.email, token };
  request.member = session.member;
}
