import type { FastifyRequest } from 'fastify';
import { randomInt, randomUUID } from 'node:crypto';

import type { Profile } from '@/domain/api/account';
import type { Endpoint } from '@/domain/api/endpoint';
import { createFieldError, DomainError } from '@/domain/errors';

import { paginateItems, type Caller, type Handlers } from './handler';
import type { Store } from './store';

const SESSION_COOKIE_NAME = 'frontage_fake_session';
const SESSION_COOKIE_OPTIONS = { path: '/', httpOnly: true, sameSite: 'strict' } as const;

function readToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? request.cookies[SESSION_COOKIE_NAME] ?? '';
}

export function authenticateRequest(
  store: Store,
  request: FastifyRequest,
  { access }: Endpoint,
): Partial<Caller & { user: Profile }> {
  if (access === 'public') return {};
  const user = store.usersByToken.get(readToken(request));
  if (!user) throw new DomainError('unauthenticated', 'Sign in to continue.');
  if (access === 'user') return { user };

  const organisation = store.organisations.get(String(request.headers['x-org-id']));
  const member = organisation?.members.get(user.id);
  if (!member) throw new DomainError('forbidden', 'You do not have access to this organisation.');
  return { user, organisation, member };
}

export function getUserName(user: Profile): string {
  return user.displayName ?? user.email;
}

export function findOrCreateUser(store: Store, email: string, displayName?: string): Profile {
  const user = store.usersByEmail.get(email) ?? {
    id: randomUUID(),
    email,
    displayName: displayName || null,
    authProviderId: `email:${email}`,
    isEmailEnabled: true,
    canCreateOrganisation: true,
    lastLocation: null,
    lastCheckInAt: null,
    lastSeenAt: null,
  };
  store.usersByEmail.set(email, user);
  return user;
}

export function listCallers(store: Store, user: Profile): Caller[] {
  return [...store.organisations.values()].flatMap((organisation) => {
    const member = organisation.members.get(user.id);
    return member ? [{ organisation, member }] : [];
  });
}

export const accountHandlers: Handlers = {
  requestCode({ store, body, sendSignInCode }) {
    const code = String(randomInt(100_000, 1_000_000));
    store.codesByEmail.set(body.email, code);
    sendSignInCode(body.email, code);
  },

  verifyCode({ store, body, reply }) {
    if (store.codesByEmail.get(body.email) !== body.code) {
      throw createFieldError('code', 'This code is wrong or has been used', 'invalid_code');
    }
    const session = { token: randomUUID(), user: findOrCreateUser(store, body.email) };
    store.codesByEmail.delete(body.email);
    store.usersByToken.set(session.token, session.user);
    reply.setCookie(SESSION_COOKIE_NAME, session.token, SESSION_COOKIE_OPTIONS);
    return session;
  },

  signOut({ store, reply }) {
    store.usersByToken.delete(readToken(reply.request));
    reply.clearCookie(SESSION_COOKIE_NAME, SESSION_COOKIE_OPTIONS);
  },

  getProfile: ({ user }) => user,
  updateProfile: ({ user, body }) => Object.assign(user, body),
  listOwnMemberships({ store, user, query }) {
    const memberships = listCallers(store, user).map(({ member }) => member);
    return paginateItems(memberships, query);
  },
};
