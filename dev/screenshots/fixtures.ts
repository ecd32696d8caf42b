import {mkdir, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {
  test as baseTest,
  expect,
  type Page,
  type Request,
} from '@playwright/test';
import {serializeRecord} from '../../app/services/storage/recordFormat';
import {TEST_TIME} from '../../test/factories';
import {
  buildScreenUrl,
  DEFAULT_SWITCHES,
  DEVICES,
  STORAGE_KEY_PREFIX,
  type Switches,
} from '../switches';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? join(__dirname, '../../screenshots');
/** An animation that never ends, such as a skeleton's, is captured after this many attempts. */
const MAX_CAPTURE_ATTEMPTS = 8;

type PhoneOptions = Partial<Switches> & {
  /** The deep link to open, such as `/site/r_1`. */
  path?: string;
  /** Stored records by key, such as `saved/r_1`. */
  records?: Record<string, object>;
};

/** `pending` never answers, and `failed` is a network error. */
type StubbedReply = {status?: number; json: unknown} | 'pending' | 'failed';

type Fixtures = {
  /** Shows the phone's screen in `page`. The clock defaults to `TEST_TIME`. */
  openPhone(options?: PhoneOptions): Promise<void>;
  /** Changes the position, location, network, clock or other apps while the app runs. */
  setSwitches(switches: Partial<Switches>): Promise<void>;
  /** Answers the requests for `path`, whatever their query. The latest stub wins. */
  stubApi(
    path: string | RegExp,
    reply: StubbedReply,
    method?: string,
  ): Promise<void>;
  /** Writes `<file>/<name>.png` once the picture is stable. `name` defaults to the test's title. */
  captureScreen(name?: string): Promise<void>;
};

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({animations: 'disabled'});
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousImage = image;
    image = await page.screenshot({animations: 'disabled'});
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** The unfinished requests for modules, fonts and tiles. An API request may stay pending on purpose. */
function trackFileRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      requests.clear();
    } else if (
      /\.(json|mvt|png|tsx?|ttf|woff2)$/.test(new URL(request.url()).pathname)
    ) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return requests;
}

export const test = baseTest.extend<Fixtures>({
  async page({page}, provide) {
    // Disconnects hot reloading, so that an edit does not restart the app during a capture.
    await page.routeWebSocket(/./, () => {});
    page.on('pageerror', error => console.error(error));
    await provide(page);
  },

  openPhone: ({page}, provide) =>
    provide(async ({path, records = {}, ...overrides} = {}) => {
      const switches = {...DEFAULT_SWITCHES, clock: TEST_TIME, ...overrides};
      const {width, height} = DEVICES[switches.device];
      await page.setViewportSize({width, height});
      await page.emulateMedia({colorScheme: switches.theme});
      await page.addInitScript(
        entries => {
          localStorage.clear();
          entries.forEach(([key, value]) => localStorage.setItem(key, value));
        },
        Object.entries(records).map(([key, data]) => [
          STORAGE_KEY_PREFIX + key,
          serializeRecord(data),
        ]),
      );
      await page.goto(buildScreenUrl(switches, path));
    }),

  setSwitches: ({page}, provide) =>
    provide(changes =>
      page.evaluate(switches => window.postMessage({switches}), changes),
    ),

  stubApi: ({page}, provide) =>
    provide(async (path, reply, method) => {
      await page.route(
        ({pathname}) =>
          typeof path === 'string' ? pathname === path : path.test(pathname),
        async (route, request) => {
          if (method && request.method() !== method) {
            await route.fallback();
          } else if (reply === 'failed') {
            await route.abort();
          } else if (reply !== 'pending') {
            await route.fulfill(reply);
          }
        },
      );
    }),

  async captureScreen({page}, provide, {file, title}) {
    const fileRequests = trackFileRequests(page);
    await provide(async (name = title) => {
      await expect.poll(() => fileRequests.size).toBe(0);
      await page.evaluate(() => document.fonts.ready);
      const directory = join(OUTPUT_DIRECTORY, basename(file, '.screens.ts'));
      const fileName = `${name
        .toLowerCase()
        .match(/[a-z0-9]+/g)
        ?.join('-')}.png`;
      await mkdir(directory, {recursive: true});
      await writeFile(
        join(directory, fileName),
        await takeStableScreenshot(page),
      );
    });
  },
});

export {expect};
