import {describe, expect, it} from 'vitest';
import openApi from '../../openapi.json' with {type: 'json'};
import {buildBackOffice} from '../../test/back-office.js';
import {buildTestApp} from '../../test/test-app.js';

const routes = Object.entries(openApi.paths)
  .filter(([path]) => path.startsWith('/admin/api/'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map(method => ({
      method,
      url: path.replaceAll(/\{\w+\}/g, '1'),
    })),
  );
const guardedRoutes = routes.filter(({url}) => url !== '/admin/api/login');

describe('the /admin/api routes of the OpenAPI file', () => {
  it('are more than the login', () => {
    expect(guardedRoutes.length).toBeGreaterThan(15);
  });

  it.each(guardedRoutes)(
    '$method $url answers 401 without a login',
    async route => {
      const {app} = await buildTestApp();

      const response = await app.inject(route);

      expect(response.statusCode).toBe(401);
      expect(response.json().code).toBe('unauthorized');
    },
  );

  it.each([
    {origin: 'https://other.example'},
    {origin: 'null'},
    {origin: 'http://localhost:8080'},
    {'sec-fetch-site': 'cross-site'},
    {'sec-fetch-site': 'same-site'},
  ])(
    'all answer 403 to a logged-in request with the headers %o',
    async headers => {
      const {app, cookies} = await buildBackOffice();

      const responses = await Promise.all(
        routes.map(route => app.inject({...route, headers, cookies})),
      );

      expect(responses.map(({statusCode}) => statusCode)).toEqual(
        routes.map(() => 403),
      );
    },
  );
});

it.each([
  {host: 'food.example:3000', origin: 'http://food.example:3000'},
  {
    host: '127.0.0.1:3000',
    origin: 'https://food.example',
    'sec-fetch-site': 'same-origin',
  },
])('accepts a same-origin write with the headers %o', async headers => {
  const {sendRequest} = await buildBackOffice();

  const response = await sendRequest('POST', '/logout', undefined, {headers});

  expect(response.statusCode).toBe(204);
});
