import {randomUUID} from 'node:crypto';
import type {APIRequestContext, Page} from '@playwright/test';
import type {QueuePage, ReviewSuggestion} from '../../../admin/api/adminTypes';
import type {Resource} from '../../../app/common/resource';
import {buildResource} from '../../factories';
import {expect, test as baseTest} from '../fixtures';

export const CREDENTIALS = {
  email: 'ana@example.org',
  password: 'correct horse battery',
};

/** Prepares data through the API, and finds the back office's controls. */
function createBackOffice(page: Page, api: APIRequestContext) {
  async function sendRequest(url: string, method = 'GET', data?: object) {
    return (
      await api.fetch(url, {method, data, failOnStatusCode: true})
    ).json();
  }

  function getButton(name: string | RegExp) {
    return page.getByRole('button', {name, exact: true});
  }

  /** Waits until the open suggestion can be decided. */
  async function waitForReview(serverId: string) {
    await expect(page).toHaveURL(`/admin/review/${serverId}`);
    await expect(getButton('Reject')).toBeEnabled();
  }

  return {
    main: page.getByRole('main'),
    sendRequest,
    getButton,
    getField: (name: string) => page.getByRole('textbox', {name, exact: true}),
    getPublishedResource: ({id}: Resource): Promise<Resource> =>
      sendRequest(`/resources/${id}`),
    waitForReview,

    async openReview(serverId: string) {
      await page.goto(`/admin/review/${serverId}`);
      await waitForReview(serverId);
    },

    async addResource(overrides: Partial<Resource>): Promise<Resource> {
      const {name, type, address, phone, hours, lat, lng} =
        buildResource(overrides);
      const edit = {
        changes: {name, type, address, phone, hours},
        pin: {lat, lng},
      };
      return (await sendRequest('/admin/api/resources', 'POST', edit)).resource;
    },

    async addSuggestion(
      content: Partial<ReviewSuggestion> & {resourceId?: string},
    ): Promise<string> {
      const suggestion = {
        installId: randomUUID(),
        localId: randomUUID(),
        ...content,
      };
      return (await sendRequest('/suggestions', 'POST', suggestion)).serverId;
    },

    async rejectPendingSuggestions() {
      const {items}: QueuePage = await sendRequest('/admin/api/suggestions');
      for (const {serverId, version} of items.flatMap(
        group => group.suggestions,
      )) {
        const url = `/admin/api/suggestions/${serverId}`;
        const {current} = await sendRequest(url);
        await sendRequest(`${url}/reject`, 'POST', {
          suggestionVersion: version,
          resourceVersion: current?.version,
        });
      }
    },
  };
}

/** Each test starts logged in, with an empty queue. Listings stay for the worker's later tests. */
export const test = baseTest.extend<
  {backOffice: ReturnType<typeof createBackOffice>},
  {moderatorApi: APIRequestContext}
>({
  moderatorApi: [
    async ({playwright, server}, provide) => {
      await server.runCli(
        ['create-moderator', CREDENTIALS.email],
        CREDENTIALS.password,
      );
      const api = await playwright.request.newContext({baseURL: server.url});
      await api.post('/admin/api/login', {
        data: CREDENTIALS,
        failOnStatusCode: true,
      });
      await provide(api);
      await api.dispose();
    },
    {scope: 'worker'},
  ],

  storageState: async ({moderatorApi}, provide) =>
    provide(await moderatorApi.storageState()),

  async backOffice({page, moderatorApi}, provide) {
    const backOffice = createBackOffice(page, moderatorApi);
    await backOffice.rejectPendingSuggestions();
    await provide(backOffice);
  },
});

export {expect};
