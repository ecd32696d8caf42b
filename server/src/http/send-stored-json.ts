import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply} from 'fastify';

const MIN_COMPRESSED_BYTES = 1024;
const MIN_COMPRESSION_RATIO = 4;

const compress = promisify(gzip);

/**
 * Sends JSON that was validated when it was stored, bypassing the serializer.
 * It gzips with one call, because the stream pipeline of @fastify/compress
 * costs the main thread more than a small search does.
 */
export async function sendStoredJson(
  reply: FastifyReply,
  json: Buffer,
): Promise<void> {
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  const encodings = reply.request.headers['accept-encoding'] ?? '';
  if (json.length < MIN_COMPRESSED_BYTES || !negotiate(encodings, ['gzip'])) {
    return reply.send(json);
  }
  // When the output fits one chunk, zlib needs one turn in the thread pool.
  const chunkSize = Math.ceil(json.length / MIN_COMPRESSION_RATIO);
  const body = await compress(json, {chunkSize});
  return reply.header('content-encoding', 'gzip').send(body);
}
