import type {Connect, Plugin} from 'vite';

const PAGE_URL_PATTERN = /^\/admin(?!\/api\/)([/?]|$)/;

function addFallback({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use((request, _response, next) => {
    if (
      request.headers.accept?.includes('text/html') &&
      PAGE_URL_PATTERN.test(request.url ?? '')
    ) {
      request.url = '/admin/index.html';
    }
    next();
  });
}

/** Makes Vite's servers answer the page URLs of the back office with its page. Their own fallback is the website. */
export function backOfficeFallback(): Plugin {
  return {
    name: 'back-office-fallback',
    configureServer: addFallback,
    configurePreviewServer: addFallback,
  };
}
