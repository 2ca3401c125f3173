import { createErrorResponse, type FakeServerCore, type FakeUser } from '../core';

export const SIGN_IN_CODE = '042917';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

export function installAuthRoutes(server: FakeServerCore) {
  const usersByEmail = new Map<string, FakeUser>();
  const codeExpiryByEmail = new Map<string, number>();
  let sessionCount = 0;

  function addUser(fields: Partial<FakeUser> = {}): FakeUser {
    const id = `user-${usersByEmail.size + 1}`;
    const user: FakeUser = {
      id,
      email: `${id}@example.com`,
      displayName: 'Dana',
      isEarlyReminderEnabled: true,
      isFinalReminderEnabled: true,
      isResultsPushEnabled: true,
      isMessagePushEnabled: true,
      ...fields,
    };
    usersByEmail.set(user.email, user);
    return user;
  }

  function createToken(user: FakeUser): string {
    sessionCount += 1;
    const token = `token-${sessionCount}`;
    server.usersByToken.set(token, user);
    return token;
  }

  function sendCode({ body }) {
    codeExpiryByEmail.set(body.email.toLowerCase(), server.getNow().getTime() + CODE_LIFETIME_MS);
  }

  function verifyCode({ body }) {
    const email = body.email.toLowerCase();
    const isExpired = (codeExpiryByEmail.get(email) ?? 0) <= server.getNow().getTime();
    if (isExpired) {
      return createErrorResponse(401, 'code_expired', 'That code has expired. Request a new one.');
    }
    if (body.code !== SIGN_IN_CODE) {
      return createErrorResponse(
        401,
        'invalid_code',
        "That code isn't right. Check it and try again.",
      );
    }
    codeExpiryByEmail.delete(email);
    const user = usersByEmail.get(email) ?? addUser({ email, displayName: null });
    return { token: createToken(user), user };
  }

  server.on('post', '/auth/code', sendCode, { isPublic: true });
  server.on('post', '/auth/verify', verifyCode, { isPublic: true });
  server.on('post', '/auth/sign-out', ({ token }) => {
    server.usersByToken.delete(token!);
  });
  server.on('get', '/me', ({ user }) => user);
  server.on('patch', '/me', ({ user, body }) => Object.assign(user, body));

  return { addUser, createToken, revokeSessions: () => server.usersByToken.clear() };
}
