import type {Plugin} from 'vite';

const PAGE_URL_PATTERN = /^\/admin(?!\/api\/)([/?]|$)/;

/** In development, serves the back office for its page URLs. Vite's own fallback would serve the website. */
export function backOfficeFallback(): Plugin {
  return {
    name: 'back-office-fallback',
    configureServer({middlewares}) {
      middlewares.use((request, _response, next) => {
        if (
          request.headers.accept?.includes('text/html') &&
          PAGE_URL_PATTERN.test(request.url ?? '')
        ) {
          request.url = '/admin/index.html';
        }
        next();
      });
    },
  };
}
