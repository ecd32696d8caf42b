import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ApiError} from '../../http/api-error.js';
import {errorResponseSchema} from '../../http/error-schemas.js';
import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import {createLoginThrottle} from './login-throttle.js';
import {normalizeEmail} from './moderator-repository.js';
import {MAX_PASSWORD_LENGTH} from './passwords.js';
import {SESSION_LIFETIME_SECONDS, type SessionStore} from './session-store.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every back office route but the login. */
    moderatorEmail: string;
  }
  interface FastifyContextConfig {
    allowsAnonymous?: boolean;
  }
}

const COOKIE_NAME = 'moderator_session';

const credentialsSchema = z
  .object({
    email: z.string().min(1).max(FIELD_LIMITS.email).overwrite(normalizeEmail),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  })
  .meta({id: 'Credentials'});

const moderatorSchema = z.object({email: z.string()}).meta({id: 'Moderator'});

function readToken(request: FastifyRequest): string {
  return request.cookies[COOKIE_NAME] ?? '';
}

function getCookieOptions({
  protocol,
  headers,
  server,
}: FastifyRequest): CookieSerializeOptions {
  // Origin shows HTTPS even behind a proxy that TRUST_PROXY does not name.
  const secure = protocol === 'https' || headers.origin?.startsWith('https:');
  return {path: server.prefix, httpOnly: true, sameSite: 'strict', secure};
}

/** Returns an onRequest hook, which refuses a request before its body is read. */
export function createSessionGuard(sessions: SessionStore) {
  return async (request: FastifyRequest): Promise<void> => {
    if (request.routeOptions.config.allowsAnonymous) {
      return;
    }
    const email = sessions.findModeratorEmail(readToken(request));
    if (!email) {
      throw new ApiError(401, 'unauthorized', 'A moderator login is required');
    }
    request.moderatorEmail = email;
  };
}

export const sessionRoutes: FastifyPluginAsyncZod<{
  sessions: SessionStore;
}> = async (app, {sessions}) => {
  const throttle = createLoginThrottle();

  app.post(
    '/login',
    {
      config: {allowsAnonymous: true},
      schema: {
        operationId: 'logIn',
        summary: 'Starts a session and sets its cookie',
        body: credentialsSchema,
        response: {200: moderatorSchema, default: errorResponseSchema},
      },
    },
    async (request, reply) => {
      const {email, password} = request.body;
      const attempt = {email, ip: request.ip};
      await throttle.countAttempt(attempt);
      const token = await sessions.createSession(email, password);
      if (!token) {
        throw new ApiError(
          401,
          'invalid_credentials',
          'email or password is wrong',
        );
      }
      await throttle.discountAttempt(attempt);
      reply.setCookie(COOKIE_NAME, token, {
        ...getCookieOptions(request),
        maxAge: SESSION_LIFETIME_SECONDS,
      });
      return {email};
    },
  );

  app.get(
    '/session',
    {
      schema: {
        operationId: 'getSession',
        summary: 'The moderator who is logged in',
        response: {200: moderatorSchema, default: errorResponseSchema},
      },
    },
    request => ({email: request.moderatorEmail}),
  );

  app.post(
    '/logout',
    {
      schema: {
        operationId: 'logOut',
        summary: 'Ends the session',
        response: {204: z.undefined(), default: errorResponseSchema},
      },
    },
    (request, reply) => {
      sessions.deleteSession(readToken(request));
      reply
        .clearCookie(COOKIE_NAME, getCookieOptions(request))
        .code(204)
        .send();
    },
  );
};
