import {expect, it} from 'vitest';
import {readGazetteerRows} from './gazetteer-files.js';
import {findStateAt} from './state-locator.js';

it.each([
  ['Dayton', 'OH', 39.758, -84.191],
  ['Key West', 'FL', 24.5465, -81.7975],
  ['Santa Monica Pier', 'CA', 34.0083, -118.4988],
  ['Monhegan Island', 'ME', 43.764, -69.319],
  ['San Ysidro', 'CA', 32.5445, -117.03],
  ['Nogales', 'AZ', 31.335, -110.942],
  ['downtown El Paso', 'TX', 31.752, -106.487],
  ['Detroit', 'MI', 42.3286, -83.044],
  ['Point Roberts', 'WA', 48.985, -123.07],
  ['Adak', 'AK', 51.88, -176.658],
  ['Shemya', 'AK', 52.722, 174.112],
  ['Vieques', 'PR', 18.148, -65.442],
  ['Cruz Bay', 'VI', 18.331, -64.794],
  ['Hagåtña', 'GU', 13.476, 144.749],
  ['Saipan', 'MP', 15.21, 145.72],
  ['Pago Pago', 'AS', -14.278, -170.702],
])('puts %s in %s', (_name, state, lat, lng) => {
  expect(findStateAt({lat, lng})).toBe(state);
});

it.each([
  ['Tijuana', 32.535, -117.037],
  ['Nogales, Sonora', 31.329, -110.943],
  ['Ciudad Juárez', 31.739, -106.487],
  ['Windsor', 42.317, -83.039],
  ['Vancouver', 49.283, -123.12],
  ['Creston', 49.096, -116.513],
  ['Road Town', 18.428, -64.618],
  ['Apia', -13.833, -171.767],
  ['the open Atlantic', 35, -65],
  ['0,0', 0, 0],
])('puts %s outside the US', (_name, lat, lng) => {
  expect(findStateAt({lat, lng})).toBeUndefined();
});

it('puts every ZIP code in the US, except that of Wake Island', () => {
  const outliers = readGazetteerRows('zip-codes').filter(
    ([, , , lat, lng]) => !findStateAt({lat, lng}),
  );

  expect(outliers.map(([zip]) => zip)).toEqual(['96898']);
});
