import {createWebLocation} from './webLocation';

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

function stubBrowser({
  state = 'prompt',
  errorCode = 0,
  isSecureContext = true,
}) {
  const getCurrentPosition = (resolve, reject) =>
    errorCode
      ? reject({code: errorCode, PERMISSION_DENIED})
      : resolve({coords: {latitude: 39.7, longitude: -84.1}});
  Object.assign(window, {isSecureContext});
  Object.defineProperty(window, 'navigator', {
    configurable: true,
    value: {
      permissions: {query: async () => ({state})},
      geolocation: {getCurrentPosition},
    },
  });
}

it.each([
  ['a one-time grant', 'granted', {}],
  ['a grant with no signal', 'granted', {errorCode: TIMEOUT}],
  ['a dismissed prompt', 'requestable', {errorCode: PERMISSION_DENIED}],
  ['a refusal', 'blocked', {errorCode: PERMISSION_DENIED, state: 'denied'}],
  [
    'plain HTTP',
    'unavailable',
    {errorCode: PERMISSION_DENIED, isSecureContext: false},
  ],
])('reports %s as %s', async (_description, expected, browser) => {
  stubBrowser(browser);

  expect(await createWebLocation().requestPermission()).toBe(expected);
});
