import {isInUnitedStates} from './usBounds';

it.each([
  ['Dayton', 39.76, -84.19],
  ['Detroit', 42.33, -83.05],
  ['Niagara Falls', 43.09, -79.06],
  ['Point Roberts', 48.99, -123.07],
  ['Angle Inlet', 49.35, -95.07],
  ['Madawaska', 47.36, -68.33],
  ['Lubec', 44.86, -66.98],
  ['Key West', 24.55, -81.78],
  ['Brownsville', 25.9, -97.5],
  ['El Paso', 31.76, -106.49],
  ['Nogales', 31.34, -110.93],
  ['San Ysidro', 32.55, -117.04],
  ['Utqiagvik', 71.29, -156.79],
  ['Hyder', 55.92, -130.02],
  ['Shemya', 52.72, 174.11],
  ['Hilo', 19.72, -155.09],
  ['San Juan', 18.47, -66.11],
  ['Christiansted', 17.75, -64.7],
  ['Hagåtña', 13.48, 144.75],
  ['Saipan', 15.19, 145.75],
  ['Pago Pago', -14.28, -170.7],
])('includes %s', (_name, lat, lng) => {
  expect(isInUnitedStates({lat, lng})).toBe(true);
});

it.each([
  ['Toronto', 43.65, -79.38],
  ['Montreal', 45.5, -73.57],
  ['Vancouver', 49.28, -123.12],
  ['Victoria', 48.43, -123.37],
  ['Whitehorse', 60.72, -135.06],
  ['Monterrey', 25.69, -100.32],
  ['Chihuahua', 28.63, -106.07],
  ['Havana', 23.11, -82.37],
  ['Nassau', 25.04, -77.35],
  ['Apia', -13.83, -171.76],
  ['London', 51.51, -0.13],
])('excludes %s', (_name, lat, lng) => {
  expect(isInUnitedStates({lat, lng})).toBe(false);
});
