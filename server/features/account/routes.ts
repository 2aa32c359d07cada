import { clearSessionCookie, setSessionCookie } from '@/server/http/authentication';
import type { Router } from '@/server/http/router';

import { findOwnMembershipPage, updateUser } from './queries';
import { deleteAccount, getProfile, sendSignInCode, signIn } from './service';
import { deleteSession, deleteUserSessions } from './sessions';

export function registerAccountRoutes(router: Router): void {
  router.public('requestCode', (context) => sendSignInCode(context, context.body.email));

  router.public('verifyCode', async (context) => {
    const { body, reply, config } = context;
    const session = await signIn(context, body.email, body.code);
    setSessionCookie(reply, config, session.token);
    return session;
  });

  router.write('signOut', async ({ transaction, user, reply, config }) => {
    await deleteSession(transaction, user.token);
    clearSessionCookie(reply, config);
  });

  router.write('signOutEverywhere', async ({ transaction, user, reply, config }) => {
    await deleteUserSessions(transaction, user.id);
    clearSessionCookie(reply, config);
  });

  router.read('getProfile', ({ pool, config, user }) => getProfile(pool, config, user.id));

  router.write('updateProfile', async ({ transaction, config, user, body }) => {
    await updateUser(transaction, user.id, body);
    return getProfile(transaction, config, user.id);
  });

  router.write('deleteAccount', async ({ transaction, user, reply, config }) => {
    await deleteAccount(transaction, user);
    clearSessionCookie(reply, config);
  });

  router.read('listOwnMemberships', ({ pool, user, query }) => findOwnMembershipPage(pool, user.id, query));
}
