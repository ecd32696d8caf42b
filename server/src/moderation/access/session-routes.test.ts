import {addHours, addMinutes} from 'date-fns';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {CREDENTIALS, buildBackOffice} from '../../../test/back-office.js';
import {
  TEST_TIME,
  buildTestApp,
  openTestDatabase,
} from '../../../test/test-app.js';
import {
  createModerator,
  disableModerator,
  resetPassword,
} from './moderator-repository.js';

const WRONG_CREDENTIALS = {...CREDENTIALS, password: 'not the password'};

async function getSessionStatus({sendRequest}) {
  return (await sendRequest('GET', '/session')).statusCode;
}

function failLogins({logIn}, attemptCount) {
  return Promise.all(
    Array.from({length: attemptCount}, () => logIn(WRONG_CREDENTIALS)),
  );
}

describe('login', () => {
  it('is refused on a new database, which has no account', async () => {
    const {app} = await buildTestApp();

    const response = await app.inject({
      method: 'POST',
      url: '/admin/api/login',
      payload: CREDENTIALS,
    });

    expect(response.statusCode).toBe(401);
  });

  it('ignores the letter case of the e-mail address and spaces around it', async () => {
    const {logIn} = await buildBackOffice();

    const response = await logIn({...CREDENTIALS, email: ' Ana@Example.org '});

    expect(response.json()).toEqual({email: 'ana@example.org'});
  });

  it('answers a wrong password and an unknown account alike', async () => {
    const {logIn} = await buildBackOffice();

    const wrongPassword = await logIn(WRONG_CREDENTIALS);
    const unknownAccount = await logIn({
      ...CREDENTIALS,
      email: 'nobody@example.org',
    });

    expect(wrongPassword.json()).toMatchObject({
      statusCode: 401,
      code: 'invalid_credentials',
    });
    expect(unknownAccount.json()).toEqual(wrongPassword.json());
    expect(wrongPassword.cookies).toEqual([]);
  });

  it('sets an HttpOnly, SameSite cookie that only the back office API receives', async () => {
    const {logIn} = await buildBackOffice();

    const [cookie] = (await logIn()).cookies;

    expect(cookie).toMatchObject({
      httpOnly: true,
      sameSite: 'Strict',
      path: '/admin/api',
    });
    expect(cookie.secure).toBeUndefined();
  });

  it.each([
    ['a trusted proxy', true, {'x-forwarded-proto': 'https'}],
    [
      'an unconfigured proxy',
      false,
      {origin: 'https://food.example', 'sec-fetch-site': 'same-origin'},
    ],
  ])(
    'sets a Secure cookie over HTTPS through %s',
    async (_title, trustProxy, headers) => {
      const {logIn} = await buildBackOffice({trustProxy});

      const [cookie] = (await logIn(CREDENTIALS, {headers})).cookies;

      expect(cookie.secure).toBe(true);
    },
  );

  it('works, as logout does, while an import holds the write lock', async () => {
    const {database, logIn, sendRequest} = await buildBackOffice();
    openTestDatabase(database.$client.name).$client.exec('BEGIN IMMEDIATE');

    expect((await logIn()).statusCode).toBe(200);
    expect((await sendRequest('POST', '/logout')).statusCode).toBe(204);
  });
});

describe('the login throttle', () => {
  it('lets 5 of 8 concurrent guesses through', async () => {
    const responses = await failLogins(await buildBackOffice(), 8);

    expect(responses.map(({statusCode}) => statusCode).sort()).toEqual([
      401, 401, 401, 401, 401, 429, 429, 429,
    ]);
  });

  it('refuses even the right password, with Retry-After', async () => {
    const backOffice = await buildBackOffice();
    await failLogins(backOffice, 5);

    const response = await backOffice.logIn();

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not let one address lock the moderator out at another', async () => {
    const backOffice = await buildBackOffice();
    await failLogins(backOffice, 60);

    const response = await backOffice.logIn(CREDENTIALS, {
      remoteAddress: '192.0.2.7',
    });

    expect(response.statusCode).toBe(200);
  });

  it('refuses an address for every account after 30 failures', async () => {
    const backOffice = await buildBackOffice();
    await failLogins(backOffice, 30);

    const response = await backOffice.logIn({
      ...CREDENTIALS,
      email: 'other@example.org',
    });

    expect(response.statusCode).toBe(429);
  });

  it('does not count successful logins', async () => {
    const backOffice = await buildBackOffice();
    await failLogins(backOffice, 4);
    await backOffice.logIn();

    expect((await backOffice.logIn()).statusCode).toBe(200);
  });

  it('ends after 15 minutes', async () => {
    const backOffice = await buildBackOffice();
    await failLogins(backOffice, 6);

    vi.setSystemTime(addMinutes(new Date(), 16));
    onTestFinished(() => vi.useRealTimers());

    expect((await backOffice.logIn()).statusCode).toBe(200);
  });
});

describe('a session', () => {
  it('names its moderator', async () => {
    const {getJson} = await buildBackOffice();

    expect(await getJson('/session')).toEqual({email: CREDENTIALS.email});
  });

  it.each([
    [11, 200],
    [12, 401],
  ])('that is %i hours old gets %i', async (ageHours, expectedStatus) => {
    const backOffice = await buildBackOffice();

    backOffice.clock.time = addHours(TEST_TIME, ageHours);

    expect(await getSessionStatus(backOffice)).toBe(expectedStatus);
  });

  it('ends on logout', async () => {
    const backOffice = await buildBackOffice();

    await backOffice.sendRequest('POST', '/logout');

    expect(await getSessionStatus(backOffice)).toBe(401);
  });

  it('ends on a password reset, even to the same password', async () => {
    const backOffice = await buildBackOffice();

    await resetPassword(
      backOffice.database,
      CREDENTIALS.email,
      CREDENTIALS.password,
    );

    expect(await getSessionStatus(backOffice)).toBe(401);
  });

  it('ends when the account is disabled, and no new one starts', async () => {
    const backOffice = await buildBackOffice();

    disableModerator(backOffice.database, CREDENTIALS.email);

    expect(await getSessionStatus(backOffice)).toBe(401);
    expect((await backOffice.logIn()).statusCode).toBe(401);
  });

  it('does not return when the account is enabled again', async () => {
    const backOffice = await buildBackOffice();
    disableModerator(backOffice.database, CREDENTIALS.email);

    await createModerator(
      backOffice.database,
      CREDENTIALS.email,
      CREDENTIALS.password,
    );

    expect(await getSessionStatus(backOffice)).toBe(401);
    expect((await backOffice.logIn()).statusCode).toBe(200);
  });
});
