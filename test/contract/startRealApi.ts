import type {Resource} from '../../app/common/resource';
import {createApiClient} from '../../app/services/api/apiClient';
import {startServer} from '../startServer';

/** The app's API client on a real server. The result's `resources` are the stored ones, with the server's ids. */
export async function startRealApi(resources: Resource[]) {
  const server = await startServer('source');
  try {
    return {
      ...server,
      // Jest has no XMLHttpRequest, which axios uses on a phone.
      client: createApiClient({baseURL: server.url, adapter: 'fetch'}),
      resources: await server.importResources(resources),
    };
  } catch (error) {
    await server.stopServer();
    throw error;
  }
}
