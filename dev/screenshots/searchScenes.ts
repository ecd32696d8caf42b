import type {Page} from '@playwright/test';
import type {Resource} from '../../app/common/resource';
import {buildResource, DAYTON} from '../../test/factories';
import {expect, test as baseTest} from './fixtures';
import {LONG_NAME, pantry, schoolProgram} from './sampleResources';

export const NIGHT_TIME = '2027-01-12T21:00:00-05:00';

function buildNearbyResource(
  name: string,
  [latOffset, lngOffset]: [number, number],
  overrides: Partial<Resource>,
): Resource {
  return buildResource({
    id: name,
    name,
    lat: DAYTON.lat + latOffset,
    lng: DAYTON.lng + lngOffset,
    languages: [],
    services: [],
    ...overrides,
  });
}

/** One resource for each kind of row. The last two share a position. */
export const nearbyResources = [
  pantry,
  {...schoolProgram, lng: -84.176},
  buildNearbyResource('Riverside Community Kitchen', [-0.01, -0.005], {
    type: 'meal_site',
    hours: [{day: 2, open: '08:00', close: '10:30'}],
    services: ['breakfast'],
    languages: ['en', 'es', 'ar'],
  }),
  buildNearbyResource('Golden Years Lunch', [0.014, -0.018], {
    type: 'meal_site',
    audience: 'seniors',
    hours: [{day: 3, open: '11:30', close: '13:00'}],
  }),
  buildNearbyResource(LONG_NAME, [-0.012, 0.02], {
    type: 'other',
    hours: [],
    hoursNote: 'Third Saturday, after the morning service. Call ahead.',
    audience: 'restricted',
    lastVerified: '2024-05-01',
  }),
  buildNearbyResource('Fresh Route Truck', [-0.024, 0.008], {
    type: 'mobile',
    hours: [{day: 6, open: '09:00', close: '11:00', weeksOfMonth: [3]}],
  }),
  buildNearbyResource('Westside Pantry', [-0.02, -0.02], {}),
  buildNearbyResource('Westside Supper', [-0.02, -0.02], {
    type: 'meal_site',
    hours: [{day: 4, open: '17:00', close: '19:00'}],
  }),
];

/** A full reply, on a spiral around Dayton. */
export const denseResources = Array.from({length: 500}, (_, index) => {
  const radius = 0.002 + index / 15_000;
  return buildNearbyResource(
    `Neighborhood Pantry ${index + 1}`,
    [radius * Math.sin(index), radius * Math.cos(index)],
    {},
  );
});

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' = 'button',
) {
  return page.getByRole(role, {name, exact: true}).first().click();
}

export async function submitSearch(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

export const test = baseTest.extend<{
  /** Captures the screen once `text` is on it. */
  captureState(name: string, text: string | RegExp): Promise<void>;
}>({
  captureState: ({page, captureScreen}, provide) =>
    provide(async (name, text) => {
      await expect(page.getByText(text).first()).toBeVisible();
      await captureScreen(name);
    }),
});
