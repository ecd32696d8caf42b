import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {describe, expect, it} from 'vitest';
import {buildTestApp} from '../test/test-app.js';

const JSON_HEADERS = {'content-type': 'application/json'};

describe('GET /health', () => {
  it('answers 200 while the database answers', async () => {
    const {app} = await buildTestApp();

    expect((await app.inject('/health')).json()).toEqual({status: 'ok'});
  });

  it('answers 500, without the cause, when the database fails', async () => {
    const {app, database} = await buildTestApp();
    database.$client.close();

    expect((await app.inject('/health')).json()).toEqual({
      statusCode: 500,
      code: 'internal_error',
      message: 'Internal server error',
    });
  });
});

describe('the error shape', () => {
  const post = {method: 'POST', url: '/suggestions'};

  it.each([
    ['an unknown route', {url: '/unknown'}, 404, 'not_found'],
    ['a malformed URL', {url: '/resources/%zz'}, 400, 'invalid_request'],
    [
      'malformed JSON',
      {...post, headers: JSON_HEADERS, body: '{'},
      400,
      'invalid_request',
    ],
    ['a missing body', post, 400, 'invalid_request'],
    [
      'another content type',
      {...post, headers: {'content-type': 'text/csv'}, body: 'a'},
      415,
      'invalid_request',
    ],
  ])('covers %s', async (_title, injectedRequest, statusCode, code) => {
    const {app} = await buildTestApp();

    const response = await app.inject(injectedRequest);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toMatchObject({
      statusCode,
      code,
      message: expect.any(String),
    });
  });

  it('covers a URL that the HTTP parser refuses', async () => {
    const {app} = await buildTestApp();
    const url = await app.listen({host: '127.0.0.1', port: 0});

    const response = await fetch(`${url}/geocode?q=${'a'.repeat(20_000)}`);

    expect(await response.json()).toMatchObject({
      statusCode: 431,
      code: 'invalid_request',
    });
  });
});

it('refuses an oversized body before it is sent', async () => {
  const {app} = await buildTestApp();
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const upload = request(`${url}/suggestions`, {
    method: 'POST',
    headers: {...JSON_HEADERS, 'content-length': 1e9},
  });

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({
    statusCode: 413,
    code: 'payload_too_large',
  });
  upload.destroy();
});
