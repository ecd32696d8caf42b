import type {onRequestHookHandler} from 'fastify';
import helmet from 'helmet';

// Built once; @fastify/helmet would parse these options on every request.
const setHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      objectSrc: ["'none'"],
      // Vite inlines small files, and MapLibre decodes images from blobs.
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // react-native-web inserts its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
    },
  },
  referrerPolicy: {policy: 'no-referrer'},
  strictTransportSecurity: {includeSubDomains: false},
  xFrameOptions: {action: 'deny'},
});

export const setSecurityHeaders: onRequestHookHandler = (
  request,
  reply,
  done,
) => {
  // A cached search would leave a position on the device, so routes opt in.
  reply.header('cache-control', 'no-store');
  setHelmetHeaders(request.raw, reply.raw, () => done());
};
