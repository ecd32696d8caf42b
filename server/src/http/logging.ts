import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Logs one line for each request: route pattern, status and duration. Fastify's
 * own lines hold the URL and the IP address, so they are turned off.
 */
export class PrivateLogController extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(
      {route: request.routeOptions.url},
      'Reply was already sent',
    );
  }

  override replyAlreadySent = this.headersAlreadySent;
}

/** Leaves out the message and other properties, which can quote a request. */
function serializeError({name, code, message, stack = ''}: FastifyError) {
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {type: name, code, message: '[redacted]', stack: frames.join('\n')};
}

export function createLoggerOptions(stream: LogStream) {
  return {stream, serializers: {err: serializeError}};
}
