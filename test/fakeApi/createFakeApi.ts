import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {createDirectoryRoutes, type Directory} from './directoryRoutes';
import type {FakeReply, FakeRequest} from './fakeRoute';
import {createSuggestionBackend} from './suggestionRoutes';

type Fault = {
  /** The route runs first, so a delay past the client's timeout loses only the reply. */
  delayMs?: number;
  isNetworkError?: boolean;
  /** Sent in place of running the route. */
  reply?: FakeReply;
};

function parseRequest(
  routeNames: string[],
  {method, url, params, data}: InternalAxiosRequestConfig,
): FakeRequest {
  const requestLine = `${method?.toUpperCase()} ${url}`;
  for (const route of routeNames) {
    const match = new RegExp(
      `^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    ).exec(requestLine);
    if (match) {
      return {
        route,
        params: {...params, ...match.groups},
        body: data && JSON.parse(data),
      };
    }
  }
  throw new Error(`No fake route matches ${requestLine}`);
}

/** An axios adapter that serves the API from memory. Tests may change `directory` at any time. */
export function createFakeApi(directory: Directory, isOnline = () => true) {
  const suggestions = createSuggestionBackend(directory);
  const routes = {...createDirectoryRoutes(directory), ...suggestions.routes};
  const requests: FakeRequest[] = [];
  const faults = new Map<string, Fault>();

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(Object.keys(routes), config);
    const {
      delayMs = 0,
      isNetworkError,
      reply,
    } = faults.get(request.route) ?? faults.get('*') ?? {};
    const timeoutMs = config.timeout || Infinity;
    requests.push(request);
    if (isNetworkError || !isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {
      status,
      data,
      headers = {},
    } = reply ?? routes[request.route](request);
    const response = {
      status,
      statusText: '',
      headers,
      config,
      data: JSON.stringify(data),
    };
    if (delayMs > 0) {
      await new Promise(resolve =>
        setTimeout(resolve, Math.min(delayMs, timeoutMs)),
      );
    }
    if (delayMs >= timeoutMs) {
      throw new AxiosError(
        `timeout of ${timeoutMs}ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    }
    if (status >= 400) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  return {
    adapter,
    directory,
    suggestions,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
    /** `route` is a key of the routes, or `*` for all of them. */
    setFault: (route: string, fault: Fault) => faults.set(route, fault),
    clearFaults: () => faults.clear(),
  };
}
