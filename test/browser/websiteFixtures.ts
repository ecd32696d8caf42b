import type {BrowserContext} from '@playwright/test';
import type {Resource} from '../../app/common/resource';
import {DAYTON, TEST_TIME} from '../factories';
import {test as baseTest} from './fixtures';
import {MAP_LIBRARY_PATTERN} from './support/downloads';
import {TEST_RESOURCES} from './support/testResources';
import {WebsitePage} from './support/WebsitePage';

type WorkerFixtures = {
  resources: Record<keyof typeof TEST_RESOURCES, Resource>;
};

/** A first visit from `DAYTON` at `TEST_TIME`, with location granted and `TEST_RESOURCES` in the directory. */
export const test = baseTest.extend<{website: WebsitePage}, WorkerFixtures>({
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: {latitude: DAYTON.lat, longitude: DAYTON.lng},

  resources: [
    async ({server}, provide) => {
      const [pantry, kitchen, school, truck] = await server.importResources(
        Object.values(TEST_RESOURCES),
      );
      await provide({pantry, kitchen, school, truck});
    },
    {scope: 'worker', auto: true},
  ],

  async website({context, page}, provide) {
    await context.clock.setSystemTime(TEST_TIME);
    const website = new WebsitePage(page);
    await website.interceptExternalUrls();
    await provide(website);
  },
});

/** Leaves the request for MapLibre pending. Software rendering costs seconds of CPU time for each page. */
export async function skipBasemap({context}: {context: BrowserContext}) {
  await context.route(MAP_LIBRARY_PATTERN, () => {});
}

export {expect, findAccessibilityViolations} from './fixtures';
