import {randomBytes} from 'node:crypto';
import {millisecondsInSecond, secondsInHour} from 'date-fns/constants';
import type {RouteOptions} from '../../http/route-options.js';
import {findPasswordHash} from './moderator-repository.js';
import {verifyPassword} from './passwords.js';

export const SESSION_LIFETIME_SECONDS = 12 * secondsInHour;
const TOKEN_BYTE_COUNT = 32;

interface Session {
  email: string;
  /** The hash at login. Resetting the password or disabling the account changes it. */
  passwordHash: string;
  expiryTimeMs: number;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/**
 * Sessions are kept in memory, so that login and logout work while an import
 * holds the database's write lock, and so that no backup contains one.
 */
export function createSessionStore({database, getCurrentTime}: RouteOptions) {
  const sessions = new Map<string, Session>();

  function isExpired(session: Session): boolean {
    return session.expiryTimeMs <= getCurrentTime().getTime();
  }

  function deleteExpiredSessions(): void {
    for (const [token, session] of sessions) {
      if (isExpired(session)) {
        sessions.delete(token);
      }
    }
  }

  /** Returns the session's token, or undefined for wrong credentials. */
  async function createSession(
    email: string,
    password: string,
  ): Promise<string | undefined> {
    const passwordHash = findPasswordHash(database, email);
    const isMatch = await verifyPassword(password, passwordHash);
    if (!passwordHash || !isMatch) {
      return undefined;
    }
    deleteExpiredSessions();
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const expiryTimeMs =
      getCurrentTime().getTime() +
      SESSION_LIFETIME_SECONDS * millisecondsInSecond;
    sessions.set(token, {email, passwordHash, expiryTimeMs});
    return token;
  }

  function findModeratorEmail(token: string): string | undefined {
    const session = sessions.get(token);
    const isValid =
      session &&
      !isExpired(session) &&
      session.passwordHash === findPasswordHash(database, session.email);
    return isValid ? session.email : undefined;
  }

  function deleteSession(token: string): void {
    sessions.delete(token);
  }

  return {createSession, findModeratorEmail, deleteSession};
}
